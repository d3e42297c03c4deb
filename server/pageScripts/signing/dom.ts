export function getElement<E extends Element = HTMLElement>(
  selector: string,
  parent: ParentNode = document,
): E {
  const element = parent.querySelector<E>(selector);
  if (!element) {
    throw new Error(`No element matches selector ${selector}`);
  }
  return element;
}
