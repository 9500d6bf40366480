module.exports = require('../packages/mobile/babel.config');
