import { listHistoryEntries } from './itemHistory';

function buildEvent(from, to, day) {
  return { from, to, at: `2027-01-0${day}T00:00:00Z` };
}

function listKinds({ statusEvents = [], priceEvents = [] }) {
  const item = { statusEvents: [buildEvent(null, 'listed', 2), ...statusEvents], priceEvents };
  return listHistoryEntries(item).map((entry) => entry.kind);
}

describe('listHistoryEntries', () => {
  it('interleaves price and status events by time, latest first', () => {
    const kinds = listKinds({
      statusEvents: [buildEvent('listed', 'offShelf', 4)],
      priceEvents: [buildEvent(900, 800, 3), buildEvent(800, 850, 5)],
    });

    expect(kinds).toEqual(['priceRaised', 'takenOff', 'priceLowered', 'added']);
  });

  it('hides an event from a status to itself', () => {
    const statusEvents = [
      buildEvent('listed', 'offShelf', 3),
      buildEvent('offShelf', 'offShelf', 4),
    ];

    expect(listKinds({ statusEvents })).toEqual(['takenOff', 'added']);
  });

  it("keeps the applied order when a phone's clock was behind", () => {
    const statusEvents = [buildEvent('listed', 'offShelf', 5), buildEvent('offShelf', 'listed', 1)];

    expect(listKinds({ statusEvents })).toEqual(['relisted', 'takenOff', 'added']);
  });

  it('distinguishes the relist of a returned item from a take-off', () => {
    const statusEvents = [
      buildEvent('listed', 'sold', 3),
      buildEvent('sold', 'returned', 4),
      buildEvent('returned', 'offShelf', 5),
    ];

    expect(listKinds({ statusEvents })).toEqual(['restocked', 'returned', 'sold', 'added']);
  });
});
