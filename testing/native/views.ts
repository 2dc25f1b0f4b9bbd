// Finds things on the screen in front, by the names that a screen reader would give them.
import { isModal, mountedViews, type View } from './standIns/fabric';

/** A whole name, a pattern's source or a testID. */
export type Target = string | { pattern: string } | { testId: string };

const isHidden = ({ props }: View) =>
  props.display === 'none' ||
  props.accessibilityElementsHidden === true ||
  props.importantForAccessibility === 'no-hide-descendants';

function viewsIn(view: View): View[] {
  if (isHidden(view)) return [];
  const shown = view.family.name === 'RNSScreenStack' ? view.children.slice(-1) : view.children;
  return [view, ...shown.flatMap(viewsIn)];
}

/** An open sheet covers everything else. */
export function viewsInFront(): View[] {
  const views = mountedViews().flatMap(viewsIn);
  const sheet = views.filter(isModal).at(-1);
  return sheet ? viewsIn(sheet) : views;
}

export function textOf(view: View): string {
  if (view.family.name === 'RCTRawText') return String(view.props.text);
  const parts = view.children.filter((child) => !isHidden(child)).map(textOf);
  return parts.filter(Boolean).join(view.family.name.endsWith('Text') ? '' : ' ');
}

export const isText = ({ family }: View) => family.name === 'RCTText';
export const isInput = ({ family }: View) => family.name.includes('TextInput');
export const isControl = ({ props }: View) =>
  ['button', 'checkbox', 'radio', 'switch', 'tab'].includes(String(props.role ?? props.accessibilityRole));

/** A testID can be on a view around the control. */
export const controlIn = (view: View) => viewsIn(view).find(isControl) ?? view;

function matches(view: View, target: Target, isKind: (view: View) => boolean) {
  if (typeof target === 'object' && 'testId' in target) return view.props.testID === target.testId;
  if (!isKind(view)) return false;
  const name = String(view.props.accessibilityLabel ?? textOf(view)).replace(/\s/g, ' ');
  return typeof target === 'string' ? name === target : new RegExp(target.pattern).test(name);
}

export const query = (target: Target, isKind = isControl) =>
  viewsInFront().find((view) => matches(view, target, isKind));

export function find(target: Target, isKind = isControl): View {
  const view = query(target, isKind);
  if (view) return view;
  throw new Error(`Not on the screen, which reads: ${viewsInFront().filter(isText).map(textOf).join(' | ')}`);
}
