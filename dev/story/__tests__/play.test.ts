import { play } from '../play'

const plant = {
  addedOn: '2028-06-05',
  speciesId: 'peace-lily',
  stage: 'sprouting',
  lastWateredAt: '2028-06-03',
}

const playSteps = (steps, onRefusal = () => {}) =>
  play({ name: 'A lily', plant, steps }, onRefusal)

const water = (day) => ({ day, checkIn: { soil: 'dry', actions: ['watered'] } })

it('reports where the plant stands after each step', async () => {
  const reports = await playSteps([
    { day: '2028-06-10' },
    {
      day: '2028-06-10',
      checkIn: {
        soil: 'dry',
        actions: ['watered'],
        leaf: 'drooping',
        newGrowth: true,
      },
    },
  ])

  expect(reports).toEqual([
    {
      health: 67,
      stage: 'sprouting',
      stageProgress: 0,
      lastWateredAt: '2028-06-03',
      checkDueDay: '2028-06-07',
      open: ['check', 'inspect', 'water'],
      milestones: [],
    },
    {
      health: 62,
      stage: 'sprouting',
      stageProgress: 20,
      lastWateredAt: '2028-06-10',
      checkDueDay: '2028-06-14',
      open: [],
      milestones: ['firstNewLeaf'],
    },
  ])
})

it('marks tasks Done and Skip', async () => {
  const reports = await playSteps([
    { day: '2028-06-08', done: 'inspect' },
    { day: '2028-06-08', skip: 'water' },
  ])

  expect(reports.at(-1).open).toEqual(['check'])
})

it('edits the plant', async () => {
  const [report] = await playSteps([
    { day: '2028-06-05', edit: { waterEveryDays: 12 } },
  ])

  expect(report.checkDueDay).toBe('2028-06-14')
})

it('does not give a deleted check-in’s number to the next one', async () => {
  const reports = await playSteps([
    water('2028-06-06'),
    { day: '2028-06-06', deleteCheckIn: 1 },
    water('2028-06-07'),
    { day: '2028-06-07', deleteCheckIn: 1 },
  ])

  expect(reports.at(-1).lastWateredAt).toBe('2028-06-07')
})

it('passes on a step that the app refuses', async () => {
  const onRefusal = jest.fn()

  await playSteps(
    [{ day: '2028-06-05', edit: { waterEveryDays: 1 } }],
    onRefusal,
  )

  expect(onRefusal).toHaveBeenCalledWith(
    'A lily, 2028-06-05: refused (rhythmOutOfRange)',
  )
})
