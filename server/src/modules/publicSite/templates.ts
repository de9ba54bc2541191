import { createHash } from 'node:crypto';
import path from 'node:path';
import { Eta } from 'eta';
import type { Response } from 'express';
import { buildPaletteCss } from './palette.js';

/** Outside `src/`, so that this path holds for the compiled module in `dist/` too. */
export const SITE_ASSET_DIRECTORY = path.join(import.meta.dirname, '../../../assets/site');

const eta = new Eta({ views: path.join(SITE_ASSET_DIRECTORY, 'templates'), cache: true });

function buildContentSecurityPolicy(inlineCss: string): string {
  const cssHash = createHash('sha256').update(inlineCss).digest('base64');
  return [
    "default-src 'none'",
    `style-src 'self' 'sha256-${cssHash}'`,
    "img-src 'self'",
    "font-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Eta escapes every value that a template prints with `<%=`. */
export function sendTemplate(
  response: Response,
  templateName: 'home' | 'board' | 'unavailable',
  accentColor: string,
  view: object,
): void {
  const paletteCss = buildPaletteCss(accentColor);
  response.set('Content-Security-Policy', buildContentSecurityPolicy(paletteCss));
  response.type('html').send(eta.render(templateName, { ...view, paletteCss }));
}
