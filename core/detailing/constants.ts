// The construction's figures, in millimetres unless named otherwise. docs/rules.md explains each.

/** Only used to draw an item whose board the catalog does not hold; its estimate says so. */
export const ASSUMED_THICKNESS_MM = 18;
export const SMALLEST_PART_MM = 10;

export const WIDEST_BAY_MM = { wardrobe: 800, shelf: 800, drawer_unit: 1000 } as const;
export const WIDEST_DOOR_MM = 600;
export const LOWEST_OPENING_MM = 100;
export const HEIGHT_PER_SHELF_MM = 400;
export const HEIGHT_PER_UNIT_DRAWER_MM = 240;
export const DEFAULT_DRAWER_HEIGHT_MM = 180;

/** Left free on each side of a front, and at each outer side of a back. */
export const REVEAL_MM = 2;
export const SHELF_SETBACK_MM = 20;
export const SHELF_PLAY_MM = 1;
export const RAIL_PLAY_MM = 6;

export const RUNNER_STEP_MM = 50;
export const LONGEST_RUNNER_MM = 700;
export const RUNNER_REAR_GAP_MM = 10;
export const SHALLOWEST_FOR_RUNNERS_MM = 260;
/** Both runners together. */
export const RUNNER_GAP_MM = 26;
export const DRAWER_HEADROOM_MM = 15;
export const TALLEST_DRAWER_BOX_MM = 200;

export const LONGEST_THIN_SHELF_MM = 800;
export const STIFF_SHELF_THICKNESS_MM = 22;
export const HANGING_DEPTH_MM = 550;
export const HANGING_HEIGHT_MM = 900;

/** The longest door for 2, 3, 4 and 5 hinges. A longer one takes 6. */
export const HINGE_STEPS_MM = [900, 1600, 2000, 2500];
export const SUPPORTS_PER_SHELF = 4;

export const TALL_ITEM_MM = 1200;
export const LABOUR_MINUTES = { bay: 60, tallBay: 120, door: 15, shelf: 6, drawer: 45 } as const;
