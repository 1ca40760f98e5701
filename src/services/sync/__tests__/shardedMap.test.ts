import fc from 'fast-check';

import { ShardedMap } from '../shardedMap';

const key = fc.oneof(fc.string(), fc.constantFrom('a', 'b', 'c'));
const changes = fc.array(fc.tuple(key, fc.option(fc.nat(3), { nil: undefined })));

test('behaves as a Map, and no change shows through an earlier copy', () => {
  fc.assert(
    fc.property(fc.array(changes), (rounds) => {
      const versions = [[new ShardedMap(), new Map()]];
      for (const round of rounds) {
        const [sharded, plain] = versions.at(-1);
        const expected = new Map(plain);
        for (const [name, value] of round) {
          if (value === undefined) expected.delete(name);
          else expected.set(name, value);
        }
        versions.push([sharded.with(round), expected]);
      }
      for (const [sharded, plain] of versions) {
        expect(new Map(sharded)).toEqual(plain);
        expect(sharded.size).toBe(plain.size);
        expect([...sharded.keys()].map((name) => sharded.get(name))).toEqual([...sharded.values()]);
      }
    }),
    { seed: 1 },
  );
});

test('keeps its identity when nothing differs', () => {
  const map = new ShardedMap().with([['a', 1]]);
  expect(map.with([['a', 1]]).with([['b', undefined]])).toBe(map);
});
