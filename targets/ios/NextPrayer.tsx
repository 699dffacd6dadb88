// The iOS widget of the next prayer. It runs apart from the app, so it can use nothing outside its function.
import { Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { TimesProps } from './timeline';

export function NextPrayer(props: TimesProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const shown = props.shown;
  const home = environment.widgetFamily === 'systemSmall';
  const root = [
    widgetURL(props.link),
    containerBackground(environment.colorScheme === 'dark' ? '#0C2A2B' : '#D5E4E4', 'widget'),
    minimumScaleFactor(0.6),
  ];

  // The gallery draws the timeline's first entry however old it is.
  if (!shown || shown.until <= Date.now()) {
    return (
      <VStack modifiers={root}>
        <Text modifiers={[font({ textStyle: 'footnote' })]}>{props.notice}</Text>
      </VStack>
    );
  }

  const heading = `${shown.next.name} ${shown.next.clock}`;
  if (environment.widgetFamily === 'accessoryInline') return <Text modifiers={root}>{heading}</Text>;

  return (
    <VStack alignment="leading" spacing={2} modifiers={root.concat(lineLimit(1))}>
      <Text modifiers={[font({ textStyle: 'headline' })]}>{heading}</Text>
      <Text
        timerInterval={{ lower: new Date(shown.from), upper: new Date(shown.next.at) }}
        modifiers={[
          font({ textStyle: home ? 'largeTitle' : 'title3' }),
          monospacedDigit(),
          multilineTextAlignment('leading'),
        ]}
      />
      {home && <Spacer />}
      <Text modifiers={[font({ textStyle: 'caption' })]}>{shown.title}</Text>
    </VStack>
  );
}
