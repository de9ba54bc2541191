import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** Android hides the snapshot only through the flag that also blocks screenshots. */
export async function setSnapshotHidden(isHidden: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isHidden
      ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  // A recreated activity has lost the flag, but the library ignores a second call that sets it.
  await ScreenCapture.allowScreenCaptureAsync();
  if (isHidden) await ScreenCapture.preventScreenCaptureAsync();
}
