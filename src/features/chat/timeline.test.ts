import { applyMessages, createTimeline, extendTimeline } from './timeline';

function buildMessage(sequenceNumber, fields = {}) {
  return {
    id: `m${sequenceNumber}`,
    sequenceNumber,
    revision: sequenceNumber,
    text: 'text',
    ...fields,
  };
}

function buildTimeline(messages, hasNewer = false) {
  return createTimeline({ items: messages, revision: messages.at(-1)?.revision ?? 0 }, hasNewer);
}

function listIds(timeline) {
  return timeline.messages.map((message) => message.id);
}

describe('applyMessages', () => {
  it('keeps the higher revision of a message', () => {
    const timeline = buildTimeline([buildMessage(1, { revision: 3, text: 'edited' })]);

    expect(applyMessages(timeline, [buildMessage(1)]).messages).toMatchObject([{ text: 'edited' }]);
  });

  it('does not advance the revision across a gap', () => {
    expect(applyMessages(buildTimeline([buildMessage(1)]), [buildMessage(3)]).revision).toBe(1);
  });

  it('keeps the missed messages when an empty range gets a live one first', () => {
    const timeline = applyMessages(buildTimeline([]), [buildMessage(2)]);

    const result = applyMessages(timeline, [buildMessage(1), buildMessage(2)], {
      after: 0,
      through: 2,
    });

    expect(listIds(result)).toEqual(['m1', 'm2']);
  });

  it('does not append to a range that ends before the newest message', () => {
    const timeline = buildTimeline([buildMessage(1)], true);

    expect(listIds(applyMessages(timeline, [buildMessage(90)]))).toEqual(['m1']);
  });

  it('clears a quote whose recalled original is outside the range', () => {
    const timeline = buildTimeline([
      buildMessage(60, { quoteId: 'm1', quote: { text: 'secret' } }),
    ]);

    const result = applyMessages(timeline, [
      buildMessage(1, { revision: 61, text: '', isRecalled: true }),
    ]);

    expect(result.messages).toMatchObject([{ id: 'm60', quote: { text: '', isRecalled: true } }]);
  });
});

describe('extendTimeline', () => {
  it('ignores a page that does not adjoin the range', () => {
    const page = { items: [buildMessage(1)], revision: 60 };

    expect(listIds(extendTimeline(buildTimeline([buildMessage(60)]), page))).toEqual(['m60']);
  });

  it('lowers the revision to that of a page which predates a change', () => {
    const page = { items: [buildMessage(59)], revision: 59 };

    expect(extendTimeline(buildTimeline([buildMessage(60)]), page).revision).toBe(59);
  });
});
