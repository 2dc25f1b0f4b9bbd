// The UI manager that React renders into. It keeps the tree of views, and draws nothing.
import { later } from './eventLoop';
import { onAndroid, quiet, SCREEN } from './world';

type Props = Record<string, unknown>;

/** What all clones of one view share. */
interface Family {
  tag: number;
  name: string;
  handle: object;
  frame?: { x: number; y: number; width: number; height: number };
}

export interface View {
  family: Family;
  props: Props;
  children: View[];
  /** The height of the children so far. */
  filled: number;
}

const [DEFAULT_PRIORITY, DISCRETE_PRIORITY] = [0, 1];
const ROW_HEIGHT = 80;
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

let dispatch: (handle: object, type: string, event: object) => void;
let priority = DEFAULT_PRIORITY;
let mounted: View[] = [];
const afterMount: (() => void)[] = [];

export const mountedViews = () => mounted;

export function emit({ family }: View, type: string, event: object = {}) {
  priority = type === 'topLayout' ? DEFAULT_PRIORITY : DISCRETE_PRIORITY;
  dispatch(family.handle, type, { target: family.tag, ...event });
  priority = DEFAULT_PRIORITY;
}

const emitAfterMount = (...event: Parameters<typeof emit>) => afterMount.push(() => emit(...event));

export const isModal = ({ family }: View) => family.name.endsWith('ModalHostView');
const scrolls = ({ family }: View) => family.name.endsWith('ScrollView');

function createNode(tag: number, name: string, _root: number, props: Props | null, handle: object) {
  const view: View = { family: { tag, name, handle }, props: props ?? {}, children: [], filled: 0 };
  if (name === 'RNCSafeAreaProvider')
    emitAfterMount(view, 'topInsetsChange', { insets: INSETS, frame: { x: 0, y: 0, ...SCREEN } });
  if (isModal(view)) emitAfterMount(view, 'topShow');
  return view;
}

function withProps(view: View, changes: Props): View {
  if (isModal(view) && changes.visible === false && !onAndroid) emitAfterMount(view, 'topDismiss');
  return { ...view, props: { ...view.props, ...changes } };
}

const emptied = (view: View): View => ({ ...view, children: [], filled: 0 });

// Just enough layout for a list to know which rows are in view: views stack, one row high each.
function heightOf(view: View, parent: View) {
  if (typeof view.props.height === 'number') return view.props.height;
  if (scrolls(parent)) return view.filled;
  return scrolls(view) || view.props.flex === 1 ? SCREEN.height : ROW_HEIGHT;
}

function appendChild(parent: View, child: View) {
  const { family } = child;
  const [y, height] = [parent.filled, heightOf(child, parent)];
  parent.children.push(child);
  parent.filled += height;
  if (family.frame?.y === y && family.frame.height === height) return;
  family.frame = { x: 0, y, width: SCREEN.width, height };
  if (child.props.onLayout) emitAfterMount(child, 'topLayout', { layout: family.frame });
}

function measure({ family }: View, answer: (...box: number[]) => void) {
  const { x = 0, y = 0, width = 0, height = 0 } = family.frame ?? {};
  answer(x, y, width, height, x, y);
}

export const measuring = {
  measure,
  measureInWindow: measure,
  measureLayout: (view: View, _from: View, _fail: unknown, answer: () => void) => measure(view, answer),
};

function dispatchCommand(view: View, command: string, [x, y]: unknown[]) {
  if (command !== 'scrollTo') return;
  const contentSize = { width: SCREEN.width, height: view.filled };
  later(() => emit(view, 'topScroll', { contentOffset: { x, y }, contentSize, layoutMeasurement: SCREEN }));
}

export const fabric = quiet({
  ...measuring,
  createNode,
  appendChild,
  dispatchCommand,
  cloneNodeWithNewProps: withProps,
  cloneNodeWithNewChildren: emptied,
  cloneNodeWithNewChildrenAndProps: (view: View, changes: Props) => emptied(withProps(view, changes)),
  createChildSet: () => [],
  appendChildToSet: (views: View[], view: View) => views.push(view),
  completeRoot(_root: number, views: View[]) {
    mounted = views;
    const events = afterMount.splice(0);
    if (events.length > 0) later(() => events.forEach((send) => send()));
  },
  registerEventHandler: (handler: typeof dispatch) => (dispatch = handler),
  unstable_getCurrentEventPriority: () => priority,
  unstable_DefaultEventPriority: DEFAULT_PRIORITY,
  unstable_DiscreteEventPriority: DISCRETE_PRIORITY,
  unstable_ContinuousEventPriority: 2,
  unstable_IdleEventPriority: 3,
});
