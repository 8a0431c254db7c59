const keyOf = (node: Node): string => node.nodeName + ((node as Element).id ?? '');

function copyAttributes(shown: Element, next: Element): void {
  // The reader opens a details element, and their typing sets a field's height and value.
  const readersOwn = ['open', 'style', shown === document.activeElement && 'value'];
  for (const name of new Set([...shown.getAttributeNames(), ...next.getAttributeNames()])) {
    const value = next.getAttribute(name);
    if (readersOwn.includes(name) || value === shown.getAttribute(name)) continue;
    if (value === null) shown.removeAttribute(name);
    else shown.setAttribute(name, value);
  }
}

/**
 * Makes `shown` equal to `next` by changing only what differs, so that focus, selection and
 * scroll position stay. A library for this would take a tenth of the page's size budget.
 */
export function morph(shown: Node, next: Node): void {
  if (shown.isEqualNode(next)) return;
  if (!(shown instanceof Element)) {
    shown.nodeValue = next.nodeValue;
    return;
  }
  copyAttributes(shown, next as Element);
  // Writing to the field would break a word that an input method is still composing.
  if (shown instanceof HTMLTextAreaElement) return;
  const unmatched = Array.from(shown.childNodes);
  for (const child of Array.from(next.childNodes)) {
    const index = unmatched.findIndex((each) => keyOf(each) === keyOf(child));
    const passed = unmatched.splice(0, index + 1);
    const match = passed.pop();
    passed.forEach((each) => each.remove());
    if (match) morph(match, child);
    else shown.insertBefore(child, unmatched[0] ?? null);
  }
  unmatched.forEach((each) => each.remove());
}
