import sharp from 'sharp';
import type { ServerContext } from '../../src/context.js';
import { createItem, updateItem } from '../../src/modules/equipment/service.js';
import { createDemoContext, getDemoId, MINUTES_PER_DAY } from './demoContext.js';
import { storeDemoFile, type DemoFile } from './media.js';
import { DEMO_ORGS, type DemoOrg, type DemoPerson } from './people.js';

const DAYS_PER_STEP = 23;
const SHAPES = {
  Laptop: `<rect x="270" y="70" width="360" height="236" rx="14" fill="#30333f"/>
    <rect x="284" y="84" width="332" height="208" rx="4" fill="#6cb4ff"/>
    <path d="M230 308h440q0 22-24 22H254q-24 0-24-22" fill="#a3abba"/>`,
  Display: `<rect x="270" y="50" width="360" height="224" rx="10" fill="#30333f"/>
    <rect x="280" y="60" width="340" height="200" rx="3" fill="#5bd68a"/>
    <path d="M430 274h40v52h50v16H380v-16h50" fill="#a3abba"/>`,
  Camera: `<path d="M330 120h50l20-34h100l20 34h50q24 0 24 24v146q0 24-24 24H330q-24 0-24-24V144q0-24 24-24" fill="#30333f"/>
    <circle cx="450" cy="216" r="62" fill="#396eb0" stroke="#a3abba" stroke-width="18"/>`,
};
type Category = keyof typeof SHAPES;

/** `history` lists the holders and statuses that followed each other. */
const ITEMS: [
  org: DemoOrg,
  name: string,
  category: Category,
  history: (DemoPerson | 'available' | 'repair')[],
][] = [
  ['company', '14-inch laptop', 'Laptop', ['leo', 'repair', 'available', 'maya']],
  ['company', '16-inch laptop', 'Laptop', ['wei']],
  ['company', 'Travel laptop', 'Laptop', ['omar']],
  ['company', 'Colour-proof monitor', 'Display', ['maya']],
  ['company', 'Drawing tablet', 'Display', ['ana', 'repair']],
  ['company', 'Studio camera', 'Camera', ['daniel', 'available']],
  ['school', 'Classroom display', 'Display', ['hannah']],
  ['family', 'Holiday camera', 'Camera', ['lily']],
];

async function drawItem(category: Category): Promise<DemoFile> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="400">
    <rect width="900" height="400" fill="#e3ecf9"/>${SHAPES[category]}
  </svg>`;
  const content = await sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
  return { name: `${category}.jpg`, mime: 'image/jpeg', content };
}

export async function seedEquipment(serverContext: ServerContext): Promise<void> {
  for (const [itemIndex, [org, name, category, history]] of ITEMS.entries()) {
    const { owner } = DEMO_ORGS[org];
    const context = await createDemoContext(serverContext, org, owner);
    const { url: photoUrl } = await storeDemoFile(context, await drawItem(category));
    const tagNumber = `EQ-${101 + itemIndex}`;
    const { id } = await createItem(context, { name, category, tagNumber, photoUrl });

    for (const [stepIndex, step] of history.entries()) {
      const minutesAgo = (history.length - stepIndex) * DAYS_PER_STEP * MINUTES_PER_DAY;
      await updateItem(
        await createDemoContext(serverContext, org, owner, minutesAgo),
        id,
        step === 'available' || step === 'repair'
          ? { status: step }
          : { holderId: getDemoId(step) },
      );
    }
  }
}
