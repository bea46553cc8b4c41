import {
  dailyCheckIns,
  done,
  spiderPlant,
  stageReached,
  storyOf,
  watering,
} from 'test/builders'
import {
  launch,
  newCheckIn,
  newPlant,
  phoneOn,
  storedCare,
  storedGarden,
} from 'test/launch'

const upTo100 = dailyCheckIns('2027-04-01', 14, { newGrowth: true })
const cutting = (id) => spiderPlant({ id, nickname: id, stage: 'rooting' })

/** One cutting is a check-in from its next stage. The other reached it today. */
function phoneWithCuttings() {
  const phone = phoneOn('2027-04-15', [
    storyOf(cutting('ready'), upTo100),
    storyOf({ ...cutting('grown'), photoPath: 'grown-1.jpg' }, [
      ...upTo100,
      watering('2027-04-15'),
      stageReached('2027-04-15', 'sprouting'),
      done('2027-04-15', 'inspect'),
    ]),
  ])
  phone.photos.files.set('grown-1.jpg', 'old photo')
  return { ...phone, newId: () => 'new' }
}

const EARNING_ID = 15

/** All that an owner would find at the next launch. */
const atNextLaunch = async (phone) => ({
  ...(await storedGarden(phone)),
  photos: [...phone.photos.files],
})

/** Stops the action at its first write, then its second, until it finishes. */
async function stopAtEachWrite(action) {
  const stopped = []
  while (true) {
    const phone = phoneWithCuttings()
    phone.store.writesLeft = stopped.length
    const [{ status }] = await Promise.allSettled([action(launch(phone))])
    const wasStopped = phone.store.writesLeft === 0
    phone.store.writesLeft = Number.POSITIVE_INFINITY

    const found = await atNextLaunch(phone)
    if (!wasStopped) return { stopped, finished: found }
    stopped.push({ found, wasConfirmed: status === 'fulfilled' })
  }
}

it.each([
  ['adding a plant', (app) => app.addPlant(newPlant({ photo: 'photo' }))],
  [
    'an edit',
    (app) => app.editPlant('grown', { nickname: 'Sid', stage: 'mature' }),
  ],
  ['a new photo', (app) => app.editPlant('grown', { photo: 'new photo' })],
  ['deleting a plant', (app) => app.deletePlant('grown')],
  ['a check-in', (app) => app.saveCheckIn('grown', newCheckIn())],
  ['Done', (app) => app.finishChore('ready', 'inspect')],
  ['Skip', (app) => app.skipTasks('ready', ['check', 'inspect'])],
  ['deleting a check-in', (app) => app.takeBack('grown', [1])],
  ['a setting', (app) => app.changeSettings({ seasons: 'south' })],
])('keeps %s whole if it was confirmed, else not at all', async (_, action) => {
  const before = await atNextLaunch(phoneWithCuttings())

  const { stopped, finished } = await stopAtEachWrite(action)

  expect(finished).not.toEqual(before)
  for (const { found, wasConfirmed } of stopped) {
    expect(found).toEqual(wasConfirmed ? finished : before)
  }
})

it.each([
  ['earning it', (app) => app.saveCheckIn('ready', newCheckIn())],
  ['undoing it', (app) => app.takeBack('grown', [EARNING_ID])],
])('leaves no stage without its check-in when %s stops', async (_, action) => {
  const unearned = ({ stagesReached, checkIns }) =>
    stagesReached.filter(
      ({ checkInId }) => !checkIns.some(({ id }) => id === checkInId),
    )

  const { stopped } = await stopAtEachWrite(action)

  for (const { found } of stopped) {
    expect(found.stories.map(unearned)).toEqual([[], []])
  }
})

it('leaves every plant or none when Delete all data stops', async () => {
  const everything = await atNextLaunch(phoneWithCuttings())
  const nothing = await atNextLaunch(phoneOn('2027-04-15'))

  const { stopped } = await stopAtEachWrite((app) => app.deleteAllData())

  for (const { found } of stopped) {
    expect([everything, nothing]).toContainEqual(found)
  }
})

describe('when a check-in is written but the stage it earned is not', () => {
  async function halfSaved() {
    const phone = phoneWithCuttings()
    const app = launch(phone)
    await app.changeSettings({ aiOn: true })
    phone.store.writesLeft = 1
    await expect(app.saveCheckIn('ready', newCheckIn())).rejects.toThrow(
      'stopped',
    )
    phone.store.writesLeft = Number.POSITIVE_INFINITY
    return { phone, app }
  }

  it('stores both, once, on a second try', async () => {
    const { phone, app } = await halfSaved()

    await app.saveCheckIn('ready', newCheckIn())

    const [ready] = await storedCare(phone)
    expect(ready).toMatchObject({
      plant: { stage: 'sprouting' },
      checkInsToday: [{ soil: 'dry' }],
    })
  })

  it('stores just what the screens show after any other change', async () => {
    const { phone, app } = await halfSaved()

    await app.finishChore('ready', 'inspect')

    expect(await storedGarden(phone)).toEqual(await app.gardenStore.open())
  })
})
