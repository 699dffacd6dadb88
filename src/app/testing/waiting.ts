// A screen that loads on demand can take longer than Testing Library's one second on a busy machine.
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });
