// Runs React Native's Fabric renderer and responder system on a stand-in for their native side.
// It needs ./real-views.
const ROOT_TAG = 1;
const DISCRETE_EVENT = 1;
const native = { roots: [], dispatch: null, frameOf: null, onCommand: null };

const clone = (node, props, children) => ({
  ...node,
  props: { ...node.props, ...props },
  children,
});

Object.assign(globalThis.nativeFabricUIManager, {
  createNode: (tag, _name, _root, props, handle) => ({ tag, props, handle, children: [] }),
  cloneNodeWithNewChildren: (node) => clone(node, {}, []),
  cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
  cloneNodeWithNewProps: (node, props) => clone(node, props, node.children),
  createChildSet: () => [],
  appendChild: (parent, child) => parent.children.push(child),
  appendChildToSet: (set, child) => set.push(child),
  completeRoot: (_root, roots) => Object.assign(native, { roots }),
  registerEventHandler: (dispatch) => Object.assign(native, { dispatch }),
  dispatchCommand: (node, name, args) => native.onCommand(node, name, args),
  setIsJSResponder: () => undefined,
  unstable_DiscreteEventPriority: DISCRETE_EVENT,
  unstable_getCurrentEventPriority: () => DISCRETE_EVENT,
});

jest.doMock("react-native/src/private/webapis/dom/nodes/specs/NativeDOM", () => ({
  linkRootNode: () => ({}),
  measure: (node, answer) => {
    const { x, y, width, height } = native.frameOf(node.props.accessibilityLabel);
    answer(0, 0, width, height, x, y);
  },
}));

jest
  .requireActual("react-native/Libraries/NativeComponent/NativeComponentRegistry")
  .setRuntimeConfigProvider(() => ({ native: false, verify: false }));

const { act } = jest.requireActual("react");
const renderer = jest.requireActual("react-native/Libraries/Renderer/shims/ReactFabric").default;

afterEach(() => act(async () => renderer.stopSurface(ROOT_TAG)));

/** `frameOf` lays a view out by its label, and `onCommand` gets what JavaScript asks of a view. */
export function renderOnFabric(element, { frameOf, onCommand }) {
  Object.assign(native, { frameOf, onCommand });
  return act(async () => void renderer.render(element, ROOT_TAG, null, true));
}

export function allViews(nodes = native.roots) {
  return nodes.flatMap((node) => [node, ...allViews(node.children)]);
}

export function view(label) {
  return allViews().find(({ props }) => props.accessibilityLabel === label);
}

export function sendEvent(node, type, payload = {}) {
  act(() => native.dispatch(node.handle, type, { target: node.tag, ...payload }));
}
