module.exports = require('../packages/mobile/tailwind.config');
