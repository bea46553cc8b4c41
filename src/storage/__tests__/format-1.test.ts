import sample from 'test/fixtures/format-1.json'
import { phoneOn, storedCare, storedGarden } from 'test/launch'
import { aiLineCache, reminderCache, weatherCache } from '../caches'

// Phones hold gardens in this format, so the sample is never edited.
function phoneWithSample() {
  const phone = phoneOn('2027-01-03')
  for (const [key, value] of Object.entries(sample)) {
    phone.store.values.set(key, JSON.stringify(value))
  }
  return phone
}

it('finds no damage', async () => {
  const { damage } = await storedGarden(phoneWithSample())

  expect(damage).toEqual({ plants: [], keys: [] })
})

it('opens a plant whose check-ins span two years', async () => {
  const [zoe] = await storedCare(phoneWithSample())

  expect(zoe.plant).toMatchObject({
    nickname: 'Zoë 🌱',
    locationLabel: 'Kitchen',
    photoPath:
      '0b6f1c52-7a1e-4c3d-8e90-5d2a41f7c801-9c4e2b10-33af-4d77-8a15-c0de6b9e1f02.jpg',
    speciesId: 'spider-plant',
    stage: 'sprouting',
    stageProgress: 0,
    health: 85,
    lastWateredAt: '2027-01-03',
  })
})

it('opens a check-in with all that it recorded', async () => {
  const [zoe] = await storedCare(phoneWithSample())

  expect(zoe.story.checkIns[1]).toMatchObject({
    at: '2026-12-24T12:00:00.000Z',
    localDay: '2026-12-24',
    soil: 'damp',
    actions: [
      'watered',
      'misted',
      'rotated',
      'fed',
      'pruned',
      'repotted',
      'wiped',
    ],
    leaf: 'brownTips',
    newGrowth: false,
    note: 'Two “crispy” tips.\nTrimmed them.',
  })
})

it('opens milestones', async () => {
  const [zoe] = await storedCare(phoneWithSample())

  expect(zoe.state.milestones).toEqual([
    { kind: 'firstNewLeaf', at: '2026-12-28' },
    { kind: 'stageReached', stage: 'sprouting', at: '2027-01-03' },
  ])
})

it('opens edits of species, stage and rhythm', async () => {
  const [, zed] = await storedCare(phoneWithSample())

  expect(zed).toMatchObject({
    plant: { speciesId: 'zz-plant', stage: 'mature' },
    checkDueDay: '2027-01-07',
  })
})

it('opens Done and Skip marks', async () => {
  const [, zed] = await storedCare(phoneWithSample())

  expect(zed.story.marks).toMatchObject([
    { type: 'inspect', status: 'done', localDay: '2026-12-20' },
    { type: 'wipe', status: 'skipped', localDay: '2027-01-03' },
  ])
})

it('opens the settings', async () => {
  const { settings } = await storedGarden(phoneWithSample())

  expect(settings).toEqual({
    weatherOn: true,
    aiOn: true,
    reminderTime: '18:30',
    notificationsAsked: true,
    seasons: 'south',
  })
})

it.each([
  ['reminders', reminderCache, [{ at: { day: '2027-01-07', time: '18:30' } }]],
  ['weather', weatherCache, { state: { condition: 'rain', isDaylight: true } }],
  [
    'AI lines',
    aiLineCache,
    [{ kind: 'brief' }, { text: 'New blades at last!' }],
  ],
])('opens the cached %s', async (_, cache, value) => {
  expect(await cache.read(phoneWithSample().store)).toMatchObject(value)
})
