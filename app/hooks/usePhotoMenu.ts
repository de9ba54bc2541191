import { useMediaPicker } from './useMediaPicker';

interface PhotoMenuOptions {
  url: string | null;
  removeLabel: string;
  onChange: (url: string | null) => unknown;
}

/** Returns a function that offers to replace or remove one photo, such as an avatar or a logo. */
export function usePhotoMenu(): (options: PhotoMenuOptions) => void {
  const showMediaPicker = useMediaPicker();

  return ({ url, removeLabel, onChange }) =>
    showMediaPicker({
      maxCount: 1,
      isPhotoOnly: true,
      onPick: ([photo]) => onChange(photo?.url ?? url),
      extraActions: [
        url !== null && {
          label: removeLabel,
          icon: 'trash',
          color: 'red',
          onPress: () => onChange(null),
        },
      ],
    });
}
