// Three whole jobs, from measurement to a delivered order, through the screens alone.
// The amounts were worked out apart from the app, from the costing rules and the sample prices.
import { chooseLightTheme, expect, serverFixture, SUPPLIER_TOKEN, test as base } from './support';
import { BY_TOUCH, byKeyboard } from './support/hands';
import { jobSteps, type Unit } from './support/jobSteps';

const test = base.extend({
  // These tests buy the catalog's stock, and move their orders as the supplier.
  server: serverFixture({ SUPPLIER_TOKEN }),
});
test.describe.configure({ timeout: 360_000 });
test.use({ actionTimeout: 30_000 });

const OAK_FRONTS = { Fronts: 'OAK-18', 'Front edging': 'ABS-OAK-2' };
const KITCHEN: Unit[] = [
  { name: 'Hob unit', sizes: [800, 720, 560], materials: OAK_FRONTS },
  { name: 'Pan drawers', sizes: [600, 720, 560], type: 'Drawer unit' },
  { name: 'Sink unit', sizes: [900, 720, 560] },
  { name: 'Base unit', sizes: [450, 720, 560] },
  { name: 'Larder', sizes: [600, 2100, 560] },
  { name: 'Wall unit, left', sizes: [800, 720, 320] },
  { name: 'Wall unit, middle', sizes: [600, 720, 320] },
  { name: 'Wall unit, right', sizes: [450, 720, 320] },
];

test('an eight-unit kitchen with a worktop, fitting and VAT', async ({
  page,
  account,
  openApp,
}) => {
  const job = jobSteps(page, BY_TOUCH, account);
  await openApp();
  await job.inspect('workshop');
  await job.startProject('Oak kitchen', 'Marta Zielińska');
  for (const unit of KITCHEN) {
    await job.measure(unit);
    if (unit.type) await job.inspect('calculator');
    await job.saveItem();
  }
  // Sheets 1,228.00, edging 33.547, hardware 145.65 and 14.85 h at 40.00, all × 1.25.
  await expect(job.shown('project-total')).toHaveText('€2,501.50');
  await job.addExtra('Worktop', '420');
  await job.addExtra('Fitting', '350,00');
  await job.fill({ VAT: 23 });
  await expect(job.shown('project-gross')).toHaveText('€4,023.95');

  const pdf = await job.sendProposal();
  for (const { name } of KITCHEN) expect(pdf).toContain(name);
  expect(pdf).toMatch(/Worktop.*€420\.00[^]*Fitting.*€350\.00/);
  expect(pdf).toMatch(/Subtotal +€3,271\.50[^]*VAT 23% +€752\.45[^]*Total with VAT +€4,023\.95/);

  await job.orderMaterials({
    // 15.9, 4.5 and 5.4 m² of parts, from sheets of 5.8 m².
    'EGG-W1000-18': { qty: [3, 4], priceMinor: 4850 },
    'OAK-18': { qty: [1, 2], priceMinor: 8700 },
    'HDF-3': { qty: [1, 2], priceMinor: 1800 },
    // 37.02 m on 55 edges and 31.19 m on 52, with 40 mm extra on each.
    'ABS-W-08': { qty: 40, priceMinor: 19 },
    'ABS-OAK-2': { qty: 34, priceMinor: 85 },
    HINGE: { qty: 23, priceMinor: 349 },
    'HANDLE-BAR-128': { qty: 13, priceMinor: 290 },
    SUPPORT: { qty: 44, priceMinor: 7 },
    'RUNNER-550': { qty: 3, priceMinor: 820 },
  });
});

test.describe('on a small phone in the light theme', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('an oak wardrobe is revised after sending', async ({ page, account, openApp }) => {
    const job = jobSteps(page, BY_TOUCH, account);
    await chooseLightTheme(page);
    await openApp();
    await job.inspect('workshop');
    await job.startProject('Bedroom wardrobe', 'Tom Berger');
    await job.measure({
      name: 'Oak wardrobe',
      type: 'Wardrobe',
      sizes: [2400, 2300, 600],
      materials: { Body: 'OAK-18', 'Body edging': 'ABS-OAK-08', 'Front edging': 'ABS-OAK-2' },
    });
    await job.inspect('calculator-materials');
    await job.saveItem();
    // Sheets 4 × 87.00 + 2 × 18.00, edging 35.359, hardware 136.86 and 8.2 h at 40.00, all × 1.25.
    expect(await job.sendProposal()).toMatch(/2400 × 2300 × 600 mm[^]*Total +€1,105\.27/);

    await job.press(job.button('Step 1: Items'));
    await job.inspect('project-sent');
    await job.press(job.shown('open-item'));
    await job.fill({ Width: 2200 });
    await job.inspect('calculator');
    await job.saveItem();
    // The formula now takes one sheet for the backs, and the edging comes to 34.656.
    await expect(job.shown('project-total')).toHaveText('€1,081.89');
    const revised = await job.sendProposal();
    expect(revised).toMatch(/Revision[^]*2200 × 2300 × 600 mm[^]*Total +€1,081\.89/i);
    const projects = await account.get('/projects');
    expect(projects.sort((a, b) => a.revision - b.revision)).toMatchObject([
      { revision: 1, status: 'proposal_sent', totalMinor: 110527 },
      { revision: 2, status: 'proposal_sent', totalMinor: 108189 },
    ]);

    await job.orderMaterials({
      'OAK-18': { qty: [3, 4], priceMinor: 8700 },
      // Only two backs of 2296 × 731 fit on a sheet.
      'HDF-3': { qty: 2, priceMinor: 1800 },
      'ABS-OAK-08': { qty: 19, priceMinor: 41 },
      'ABS-OAK-2': { qty: 33, priceMinor: 85 },
      HINGE: { qty: 30, priceMinor: 349 },
      'HANDLE-BAR-128': { qty: 6, priceMinor: 290 },
      SUPPORT: { qty: 28, priceMinor: 7 },
      'RAIL-OVAL-1000': { qty: 2, priceMinor: 640 },
    });
  });
});

test.describe('in a wide window, by keyboard', () => {
  test.use({
    viewport: { width: 1280, height: 800 },
    profile: { currency: 'PLN', exchangeRate: 4.3, labourRatePerHour: 12000 },
  });

  test('ten bedside units are priced in złoty offline', async ({
    page,
    context,
    account,
    openApp,
  }) => {
    const job = jobSteps(page, byKeyboard(page), account);
    await openApp();
    await context.setOffline(true);
    await job.startProject('Hotel bedside units', 'Hotel Pod Lipami');
    await job.measure({ name: 'Bedside', type: 'Drawer unit', sizes: [400, 500, 400], qty: 10 });
    await job.inspect('calculator');
    await job.saveItem();
    // Each: (sheets 66.50, edging 1.312, hardware 18.20) × 4.3 and 2.5 h at 120.00, all × 1.25.
    await expect(job.shown('project-total')).toHaveText(/^PLN\s8,373\.13$/);
    // Together they cut from three boards and one back panel, not ten of each.
    await job.press(page.getByRole('switch', { name: 'Share sheets' }));
    await expect(job.shown('project-total')).toHaveText(/^PLN\s5,677\.57$/);
    await job.inspect('project-offline');
    expect(await account.get('/projects')).toEqual([]);

    await context.setOffline(false);
    expect(await job.sendProposal()).toMatch(/Total +PLN\s5,677\.57/);

    // The supplier is paid in the catalog's euros.
    await job.orderMaterials({
      'EGG-W1000-18': { qty: 3, priceMinor: 4850 },
      'HDF-3': { qty: 1, priceMinor: 1800 },
      'ABS-W-08': { qty: 78, priceMinor: 19 },
      'HANDLE-BAR-128': { qty: 20, priceMinor: 290 },
      'RUNNER-350': { qty: 20, priceMinor: 620 },
    });
  });
});
