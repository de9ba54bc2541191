import { PortalProvider } from '@gorhom/portal';
import { act, render } from '@testing-library/react-native';
import { useEffect } from 'react';
import { LocalizationProvider } from '@/src/i18n';
import { Overlay } from './Overlay';

const onMount = jest.fn();

function Content() {
  useEffect(() => void onMount(), []);
  return null;
}

function Overlays({ visibleIndex }) {
  return (
    <LocalizationProvider preference="en">
      <PortalProvider>
        <Overlay isVisible={visibleIndex === 0}>{() => null}</Overlay>
        <Overlay isVisible={visibleIndex === 1}>{() => <Content />}</Overlay>
      </PortalProvider>
    </LocalizationProvider>
  );
}

it('keeps its content mounted when an earlier overlay finishes closing', async () => {
  const { rerender } = render(<Overlays visibleIndex={0} />);
  rerender(<Overlays visibleIndex={1} />);

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(onMount).toHaveBeenCalledTimes(1);
});
