// Stands in for expo-widgets' Swift: it stores timelines, and runs layouts and presses in the library's own runtime.
const BUNDLE = 'expo-widgets/bundle';

function loadRuntime() {
  const stubs = {
    expo: 'expo-stub',
    'expo-modules-core': 'expo-modules-core-stub',
    react: 'react-stub',
    'react/jsx-runtime': 'jsx-runtime-stub',
    'react/jsx-dev-runtime': 'jsx-runtime-stub',
    'react-native': 'react-native-stub',
  };
  const path = (file) =>
    require.resolve('expo-widgets/package.json').replace('expo-widgets/package.json', `${BUNDLE}/${file}.ts`);
  jest.isolateModules(() => {
    for (const [name, stub] of Object.entries(stubs)) jest.doMock(name, () => jest.requireActual(path(stub)));
    jest.requireActual(path('index'));
  });
  for (const name of Object.keys(stubs)) jest.dontMock(name);
}

export const widgets = new Map();

export function createWidget(name, layout, initialProps) {
  const widget = Object.assign(widgets.get(name) ?? { timeline: [] }, { layout, initialProps });
  widgets.set(name, widget);
  const updateTimeline = (entries) => {
    JSON.stringify(entries, (key, value) => {
      if (value == null) throw new Error(`A property list cannot hold "${key}": ${value}.`);
      return value;
    });
    widget.timeline = entries;
  };
  return {
    updateTimeline,
    updateSnapshot: (props) => updateTimeline([{ date: new Date(), props }]),
    getTimeline: async () => widget.timeline,
  };
}

function open(name) {
  if (!globalThis.__expoWidgetRender) loadRuntime();
  const { layout, timeline, initialProps } = widgets.get(name);
  // As on the phone, the layout is source text, evaluated with nothing of its module around it.
  globalThis.__expoWidgetLayout = new Function(`return (${layout})`)();
  return timeline.findLast(({ date }) => date <= Date.now()) ?? { props: initialProps };
}

export function draw(name, widgetFamily, props = undefined) {
  const entry = open(name);
  return globalThis.__expoWidgetRender(props ?? entry.props, { widgetFamily });
}

export function press(name, times = 1) {
  for (let count = 0; count < times; count++) {
    const entry = open(name);
    const changes = globalThis.__expoWidgetHandlePress(entry.props, {
      widgetFamily: 'systemSmall',
      target: 'count',
    });
    entry.props = { ...entry.props, ...changes };
  }
}
