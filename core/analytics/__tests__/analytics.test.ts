// Periods, revenue, counts and materials, from projects moved along by the real core.
import { execFileSync } from 'node:child_process';

import { sampleSnapshot } from '../../documents/__tests__/samples';
import { withStatus } from '../../projects';
import {
  countByStatus,
  openDuring,
  periodAfter,
  periodAt,
  periodBefore,
  revenueOf,
  stepsOf,
  topMaterials,
} from '..';

const snapshot = sampleSnapshot();
const localMs = (text) => new Date(text).getTime();
const at = (text) => new Date(text).toISOString();
const march = periodAt('month', localMs('2026-03-15T12:00'));

function project(status, when, fields = {}) {
  const started = at('2026-01-10T12:00');
  const history = { updatedAt: started, statusHistory: [{ status: 'draft', at: started }] };
  const draft = { ...snapshot.project, ...history, ...fields };
  return status === 'draft' ? draft : withStatus(draft, status, at(when));
}
const done = (when, totalMinor, fields = {}) => project('done', when, { totalMinor, ...fields });

describe('periods', () => {
  test.each([
    ['month', 'December 2025', 'January 2026', 'February 2026', 31],
    ['quarter', 'Q4 2025', 'Q1 2026', 'Q2 2026', 3],
    ['year', '2025', '2026', '2027', 12],
  ])('a %s has neighbours and steps that leave no gap', (kind, before, label, after, count) => {
    const period = periodAt(kind, localMs('2026-01-31T23:59'));
    const neighbours = [periodBefore(period), period, periodAfter(period)];
    expect(neighbours.map((each) => each.label)).toEqual([before, label, after]);
    const steps = stepsOf(period);
    expect(steps).toHaveLength(count);
    expect([...steps.map((step) => step.startMs), period.endMs]).toEqual([
      period.startMs,
      ...steps.map((step) => step.endMs),
    ]);
  });

  test('a leap February ends on the 29th', () => {
    expect(stepsOf(periodAt('month', localMs('2028-02-01T00:00'))).at(-1).label).toBe('29 Feb');
  });
});

describe('revenue', () => {
  test('adds the totals of projects done in the period, without VAT', () => {
    const projects = [
      done('2026-03-01T00:00', 50000, { vatPct: 23 }),
      done('2026-03-20T10:00', 70000),
      done('2026-02-28T23:59', 900),
      done('2026-04-01T00:00', 100),
      project('in_production', '2026-03-05T10:00', { totalMinor: 1 }),
      project('cancelled', '2026-03-05T10:00', { totalMinor: 2 }),
    ];
    const [revenue, ...others] = revenueOf(projects, march, 'EUR');
    expect(others).toEqual([]);
    expect(revenue).toMatchObject({ totalMinor: 120000, projectCount: 2, previousMinor: 900 });
    expect(revenue.steps.filter((step) => step.totalMinor > 0)).toEqual([
      { label: '1 Mar', totalMinor: 50000 },
      { label: '20 Mar', totalMinor: 70000 },
    ]);
  });

  test("keeps two currencies apart, with the maker's own first", () => {
    const projects = [
      done('2026-03-02T10:00', 50000),
      done('2026-03-02T10:00', 70000, { currency: 'PLN' }),
      done('2026-02-02T10:00', 300, { currency: 'PLN' }),
    ];
    expect(revenueOf(projects, march, 'PLN')).toMatchObject([
      { currency: 'PLN', totalMinor: 70000, previousMinor: 300 },
      { currency: 'EUR', totalMinor: 50000, previousMinor: 0 },
    ]);
  });

  test("is zero in the maker's currency when nothing was done", () => {
    expect(revenueOf([], march, 'JPY')).toMatchObject([{ currency: 'JPY', totalMinor: 0 }]);
  });

  // Jest cannot change its own time zone, so each case runs in a process of its own.
  test.each([
    ['Pacific/Honolulu', '-10:00'],
    ['Pacific/Auckland', '+13:00'],
  ])("in %s, 23:30 on a month's last day counts in that month", (TZ, offset) => {
    const projects = [
      done(`2026-03-31T23:30${offset}`, 50000),
      done(`2026-04-01T00:30${offset}`, 70000),
    ];
    const script = `
      const { periodAt, revenueOf } = require('./core/analytics');
      const march = periodAt('month', ${localMs('2026-03-15T12:00')});
      console.log(JSON.stringify(revenueOf(${JSON.stringify(projects)}, march, 'EUR')));`;
    const output = execFileSync(process.execPath, ['--import', 'tsx', '--eval', script], {
      env: { ...process.env, TZ },
      encoding: 'utf8',
    });
    const [revenue] = JSON.parse(output);
    expect(revenue.totalMinor).toBe(50000);
    expect(revenue.steps.at(-1)).toEqual({ label: '31 Mar', totalMinor: 50000 });
  });
});

test('projects are counted in every period in which they were open', () => {
  const projects = [
    project('draft'),
    project('accepted', '2026-02-01T10:00'),
    project('done', '2026-03-01T00:00'),
    project('done', '2026-05-01T10:00'),
    project('done', '2026-02-27T10:00'),
    project('cancelled', '2026-02-27T10:00', { updatedAt: at('2026-03-09T10:00') }),
  ];
  expect(countByStatus(openDuring(projects, march)).filter(({ count }) => count > 0)).toEqual([
    { status: 'draft', count: 1 },
    { status: 'accepted', count: 1 },
    { status: 'done', count: 2 },
  ]);
  expect(openDuring(projects, periodAt('year', localMs('2025-06-01T10:00')))).toEqual([]);
});

describe('top materials', () => {
  const rank = (statuses, sent) =>
    topMaterials(
      statuses.map((id) => project(id, '2026-03-05T10:00', { id })),
      new Map(statuses.map((id) => [id, { snapshot: sent }])),
    );

  test('multiply by quantity and count only accepted or later, never cancelled', () => {
    const statuses = ['proposal_sent', 'accepted', 'in_production', 'done', 'cancelled'];
    const ranked = rank(statuses, sampleSnapshot({ items: [{ qty: 2 }] }));
    expect(ranked.map(({ materialId }) => materialId)).toEqual(['WHITE', 'HDF', 'OAK']);
    expect(ranked[1]).toEqual({
      materialId: 'HDF',
      name: 'White HDF 3',
      areaMm2: 796 * 716 * 2 * 3,
      projectCount: 3,
    });
  });

  test('are the five largest', () => {
    const sheets = [3, 7, 1, 6, 2, 5, 4].map((n) => ({ materialId: `M${n}`, areaMm2: n }));
    const ranked = rank(['done'], { ...snapshot, estimate: { sheets } });
    expect(ranked.map(({ name }) => name)).toEqual(['M7', 'M6', 'M5', 'M4', 'M3']);
  });

  test('leave out a project whose proposal is not on the device yet', () => {
    expect(topMaterials([done('2026-03-05T10:00', 1)], new Map())).toEqual([]);
  });
});
