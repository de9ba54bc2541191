import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from './types';

/** The navigator, for code that is not a screen. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
