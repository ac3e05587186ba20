/** `scope` is a page or a locator. A string `name` must match exactly. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}
