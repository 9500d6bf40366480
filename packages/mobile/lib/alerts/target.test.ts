import { listQuickPicks } from './target';

describe('listQuickPicks', () => {
  it('suggests lower targets and the 52-week low for a fall', () => {
    const picks = listQuickPicks('below', { price: 100, high52: 150, low52: 80 });
    expect(picks.map(({ target }) => target)).toEqual([98, 95, 90, 80]);
  });

  it('leaves out a 52-week high that the price has reached', () => {
    const picks = listQuickPicks('above', { price: 150, high52: 150, low52: 80 });
    expect(picks.map(({ changePct }) => changePct)).toEqual([2, 5, 10]);
  });
});
