import { explainRemarks } from '..';

describe('explainRemarks', () => {
  it('prefers the bundled table to the model for a standard code', () => {
    const document = { text: 'CO-45', remarks: [{ code: 'CO-45' }] };
    const [remark] = explainRemarks(document, [{ code: 'CO-45', meaning: 'You owe it all' }]);
    expect(remark?.meaning).toBe('The price is above the allowed amount');
  });

  it('does not read a bare footnote number as a standard code', () => {
    const document = { text: '1', remarks: [{ code: '1', text: 'Paid at the network rate.' }] };
    expect(explainRemarks(document, [])[0]?.meaning).toBe('Paid at the network rate.');
  });

  it('uses the model for an insurer’s own code', () => {
    const document = { text: 'Remark PDC.', remarks: [] };
    expect(explainRemarks(document, [{ code: 'PDC', meaning: 'Discounted' }])).toEqual([
      { code: 'PDC', meaning: 'Discounted', note: null, source: 'model' },
    ]);
  });

  it('drops a code that the document does not print', () => {
    const document = { text: 'No remarks', remarks: [] };
    expect(explainRemarks(document, [{ code: 'N130', meaning: 'Invented' }])).toEqual([]);
  });
});
