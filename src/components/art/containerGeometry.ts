import type { ProductCategory } from '@/api/schema';

/** Coordinates are in a 120 x 160 box, and every container stands on y = 150. */
interface ContainerShape {
  bodyPath: string;
  capPath: string;
  label: { x: number; y: number; width: number; height: number };
  /** The y coordinate of the container's highest point. */
  top: number;
}

export const CONTAINER_SHAPES: Record<ProductCategory, ContainerShape> = {
  shampoo: {
    bodyPath: 'M36 52q0-16 16-18h16q16 2 16 18v90q0 8-8 8H44q-8 0-8-8z',
    capPath: 'M49 16q0-3 3-3h16q3 0 3 3v19H49z',
    label: { x: 41, y: 66, width: 38, height: 62 },
    top: 13,
  },
  cowash: {
    bodyPath: 'M33 62q0-14 14-16h26q14 2 14 16v80q0 8-8 8H41q-8 0-8-8z',
    capPath: 'M50 34h7V22h-6v-9h30q6 0 7 7l-5 1-2-2H68v3h-5v12h7v13H50z',
    label: { x: 38, y: 72, width: 44, height: 60 },
    top: 13,
  },
  conditioner: {
    bodyPath: 'M42 18h36q10 0 9 12l-6 92q-1 8-9 8H48q-8 0-9-8l-6-92q-1-12 9-12z',
    capPath: 'M42 129h36v17q0 4-4 4H46q-4 0-4-4z',
    label: { x: 41, y: 42, width: 38, height: 62 },
    top: 18,
  },
  'leave-in': {
    bodyPath: 'M40 62q0-12 12-14h16q12 2 12 14v81q0 7-7 7H47q-7 0-7-7z',
    capPath: 'M54 14h12q2 0 2 2v16h3v17H49V32h3V16q0-2 2-2z',
    label: { x: 44, y: 74, width: 32, height: 60 },
    top: 14,
  },
  cream: {
    bodyPath: 'M20 90h80v48q0 12-12 12H32q-12 0-12-12z',
    capPath: 'M22 68h76q4 0 4 4v19H18V72q0-4 4-4z',
    label: { x: 32, y: 99, width: 56, height: 42 },
    top: 68,
  },
  gel: {
    bodyPath: 'M30 16h60v8l-13 104H43L30 24z',
    capPath: 'M43 127h34v19q0 4-4 4H47q-4 0-4-4z',
    label: { x: 43, y: 38, width: 34, height: 58 },
    top: 16,
  },
  oil: {
    bodyPath: 'M38 84q0-14 14-16h16q14 2 14 16v59q0 7-7 7H45q-7 0-7-7z',
    capPath: 'M54 30q0-8 6-8t6 8v20h5v19H49V50h5z',
    label: { x: 42, y: 92, width: 36, height: 48 },
    top: 22,
  },
  mask: {
    bodyPath: 'M16 82h88l-6 60q-1 8-9 8H31q-8 0-9-8z',
    capPath: 'M16 68h88q3 0 3 3v12H13V71q0-3 3-3z',
    label: { x: 32, y: 93, width: 56, height: 46 },
    top: 68,
  },
  other: {
    bodyPath: 'M32 60q0-8 8-8h40q8 0 8 8v82q0 8-8 8H40q-8 0-8-8z',
    capPath: 'M50 32h20q2 0 2 2v19H48V34q0-2 2-2z',
    label: { x: 38, y: 72, width: 44, height: 58 },
    top: 32,
  },
};
