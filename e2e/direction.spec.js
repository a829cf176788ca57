import { expect, test, text } from './support/test.js';

/** Where each word is drawn, as the distance of its start from the left of the screen. */
const placesOf = (line, words) =>
  line.evaluate((element, wanted) => {
    const node = element.firstChild;
    return wanted.map((word) => {
      const range = document.createRange();
      range.setStart(node, node.data.indexOf(word));
      range.setEnd(node, node.data.indexOf(word) + word.length);
      return range.getBoundingClientRect().left;
    });
  }, words);

for (const [what, name, inName] of [
  ['an Arabic name', 'رقية عبد الحسين', 'الحسين'],
  ['a name that holds a direction override', 'Zed \u202eQux', 'Zed'],
  ['a name that ends an isolate it never began', 'Zed \u2069\u2067 رقية', 'Zed'],
]) {
  test(`in English, a notice that begins with ${what} runs left to right`, async ({
    open,
    server,
  }) => {
    const { orgId, owner, employee } = await server.company(['employee']);
    await owner.patch(`/employees/${employee.employeeId}`, { name });
    await employee.post('/leave', {
      orgId,
      type: 'unpaid',
      startDate: '2031-01-12',
      endDate: '2031-01-16',
    });
    const page = await open(owner, `/w/${orgId}/bell`, { viewport: { width: 1000, height: 800 } });
    const places = await placesOf(text(page, /asks for leave/), [
      inName,
      'asks',
      'leave',
      '12 Jan',
      '16 Jan',
    ]);
    expect(places).toEqual([...places].sort((a, b) => a - b));
  });
}
