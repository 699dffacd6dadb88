// The iOS widget of the dhikr counter. It runs apart from the app, so it can use nothing outside its function.
import { Button, Text, VStack } from '@expo/ui/swift-ui';
import {
  buttonStyle,
  containerBackground,
  contentShape,
  font,
  frame,
  lineLimit,
  minimumScaleFactor,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { ShownCounter, Taps } from '../../src/domain/widgets/snapshot';

export interface CounterProps {
  link: string;
  hint: string;
  counter: ShownCounter;
  /** The widget's own record, which only its button changes. */
  taps: Taps;
}

export function Counter(props: CounterProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const counter = props.counter;
  const total = props.taps.totals[counter.id] ?? 0;
  const count = counter.count + Math.max(0, total - (counter.merged[props.taps.source] ?? 0));
  const home = environment.widgetFamily === 'systemSmall';

  // What a press returns is merged into the stored props. A spread would need a helper from outside.
  const tap = (): Partial<CounterProps> => {
    const totals = Object.assign({}, props.taps.totals);
    totals[counter.id] = total + 1;
    return { taps: { source: props.taps.source, totals } };
  };

  return (
    <Button
      target="count"
      onPress={tap}
      modifiers={[
        buttonStyle('plain'),
        widgetURL(props.link),
        containerBackground(environment.colorScheme === 'dark' ? '#0C2A2B' : '#D5E4E4', 'widget'),
      ]}
    >
      <VStack
        modifiers={[
          frame({ maxWidth: Infinity, maxHeight: Infinity }),
          contentShape(shapes.rectangle()),
          minimumScaleFactor(0.5),
        ]}
      >
        {environment.widgetFamily !== 'accessoryCircular' && (
          <Text modifiers={[font({ textStyle: 'headline' }), lineLimit(home ? 2 : 1)]}>{counter.name}</Text>
        )}
        <Text modifiers={[font({ textStyle: home ? 'largeTitle' : 'title2' }), lineLimit(1)]}>
          {`${count}/${counter.target}`}
        </Text>
        {home && <Text modifiers={[font({ textStyle: 'caption' })]}>{props.hint}</Text>}
      </VStack>
    </Button>
  );
}
