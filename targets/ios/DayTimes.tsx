// The iOS widget of the day's times. It runs apart from the app, so it can use nothing outside its function.
import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  lineLimit,
  minimumScaleFactor,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { TimesProps } from './timeline';

export function DayTimes(props: TimesProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const shown = props.shown && props.shown.until > Date.now() ? props.shown : undefined;
  const locked = environment.widgetFamily === 'accessoryRectangular';
  const background = environment.colorScheme === 'dark' ? '#0C2A2B' : '#D5E4E4';

  const row = (label: string, value: string, strong: boolean): ReactElement => (
    <HStack
      key={label}
      spacing={2}
      modifiers={[font({ size: locked ? 12 : 16, weight: strong ? 'bold' : 'regular' }), lineLimit(1)]}
    >
      <Text>{locked ? label.split(' ')[0] : label}</Text>
      <Spacer minLength={0} />
      <Text>{value}</Text>
    </HStack>
  );
  const column = (first: number): ReactElement => (
    <VStack spacing={locked ? 2 : 8}>
      {shown?.times
        .slice(first, first + 3)
        .map((time) => row(time.name, time.clock, time.at === shown.next.at))}
    </VStack>
  );

  return (
    <VStack
      alignment="leading"
      spacing={10}
      modifiers={[minimumScaleFactor(0.6), containerBackground(background, 'widget'), widgetURL(props.link)]}
    >
      {!shown && <Text>{props.notice}</Text>}
      {shown && !locked && <Text modifiers={[font({ textStyle: 'headline' })]}>{shown.title}</Text>}
      {shown && (
        <HStack spacing={locked ? 6 : 20}>
          {column(0)}
          {column(3)}
        </HStack>
      )}
      {environment.widgetFamily === 'systemLarge' &&
        shown?.picks.map((pick) => (
          <VStack key={pick.label} alignment="leading" modifiers={[lineLimit(1)]}>
            <Text modifiers={[font({ textStyle: 'caption' })]}>{pick.label}</Text>
            <Text modifiers={[font({ textStyle: 'subheadline', weight: 'semibold' })]}>{pick.title}</Text>
          </VStack>
        ))}
    </VStack>
  );
}
