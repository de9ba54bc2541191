/** The fakes are configured through the page's query string. dev/README.md lists the settings. */
export function getPreviewSetting(name: string): string | null {
  return new URLSearchParams(window.location.search).get(name);
}

export function isPermissionDenied(permission: string): boolean {
  return getPreviewSetting('deny')?.split(',').includes(permission) ?? false;
}
