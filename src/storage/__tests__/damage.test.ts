import { pothos, storyOf, watering } from 'test/builders'
import { launch, newPlant, phoneOn, storedGarden } from 'test/launch'

const PLANTS = 'slowleaf:plants'
const MILESTONES = 'slowleaf:milestones'
const SETTINGS = 'slowleaf:settings'
const FERNS_CHECK_INS = 'slowleaf:checkIns:fern:2027'

const fern = pothos({ id: 'fern', nickname: 'Fern', photoPath: 'fern-1.jpg' })

/** Leafy and Fern, with one stored value replaced. */
function phoneWith(key, text) {
  const phone = phoneOn('2027-04-07', [
    storyOf(pothos()),
    storyOf(fern, [watering('2027-04-02')]),
  ])
  phone.photos.files.set('fern-1.jpg', 'photo')
  phone.store.values.set(key, text)
  return phone
}

const nicknamesIn = ({ stories }) =>
  stories.map(({ record }) => record.nickname)

describe.each([
  ['check-ins are cut short', FERNS_CHECK_INS, '[{"kind":"che'],
  ['check-ins are blank', FERNS_CHECK_INS, ''],
  [
    'check-in has no real day',
    FERNS_CHECK_INS,
    JSON.stringify([watering('2027-02-30')]),
  ],
  ['marks are not a list', 'slowleaf:marks:fern:2027', '{}'],
  ['stages are not a list', MILESTONES, '{"fern":"sprouting"}'],
  [
    'record has no start',
    PLANTS,
    JSON.stringify({ leafy: pothos(), fern: { ...fern, start: null } }),
  ],
])('when one plant’s %s', (_, key, text) => {
  it('opens the other plants', async () => {
    expect(nicknamesIn(await storedGarden(phoneWith(key, text)))).toEqual([
      'Leafy',
    ])
  })

  it('names the damaged one', async () => {
    const { damage } = await storedGarden(phoneWith(key, text))

    expect(damage.plants).toMatchObject([{ nickname: 'Fern' }])
  })
})

describe('as other plants come and go, a damaged plant keeps', () => {
  async function afterChanges(key, text) {
    const phone = phoneWith(key, text)
    const app = launch(phone)
    await app.addPlant(newPlant({ nickname: 'Newcomer' }))
    await app.deletePlant('leafy')
    return phone
  }

  it('its check-ins', async () => {
    const { store } = await afterChanges(FERNS_CHECK_INS, '[{"kind":"che')

    expect(store.values.get(FERNS_CHECK_INS)).toBe('[{"kind":"che')
  })

  it('its record', async () => {
    const { store } = await afterChanges(PLANTS, '{"fern":{"id":7}}')

    expect(store.values.get(PLANTS)).toContain('"fern":{"id":7}')
  })

  it('its stages', async () => {
    const { store } = await afterChanges(MILESTONES, '{"leafy":[],"fern":7}')

    expect(store.values.get(MILESTONES)).toContain('"fern":7')
  })

  it('its photo', async () => {
    const { photos } = await afterChanges(PLANTS, '{"fern":{"id":7}}')

    expect(await photos.names()).toEqual(['fern-1.jpg'])
  })
})

describe.each([SETTINGS, MILESTONES])('when %s is damaged', (key) => {
  it('opens every plant', async () => {
    expect(nicknamesIn(await storedGarden(phoneWith(key, '{"we')))).toEqual([
      'Leafy',
      'Fern',
    ])
  })

  it('reports the damage', async () => {
    const { damage } = await storedGarden(phoneWith(key, '{"we'))

    expect(damage.keys).toEqual([key])
  })

  it('leaves it untouched by other changes', async () => {
    const phone = phoneWith(key, '{"we')

    await launch(phone).deletePlant('fern')

    expect(phone.store.values.get(key)).toBe('{"we')
  })
})

it('refuses a change that would overwrite a damaged value', async () => {
  const app = launch(phoneWith(SETTINGS, '{"we'))

  await expect(app.changeSettings({ aiOn: true })).rejects.toThrow(
    'recordDamaged',
  )
})

describe('removing the damaged records', () => {
  it.each([FERNS_CHECK_INS, SETTINGS, MILESTONES])(
    'clears the damage in %s',
    async (key) => {
      const phone = phoneWith(key, '{"we')

      await launch(phone).removeDamaged()

      expect((await storedGarden(phone)).damage).toEqual({
        plants: [],
        keys: [],
      })
    },
  )

  it('keeps the other plants', async () => {
    const phone = phoneWith(FERNS_CHECK_INS, '')

    await launch(phone).removeDamaged()

    expect(nicknamesIn(await storedGarden(phone))).toEqual(['Leafy'])
  })
})

describe.each([
  ['a newer format', 'slowleaf:format', '2', 'newerFormat'],
  ['a format that is no number', 'slowleaf:format', 'one', 'damaged'],
  ['a list of plants that is cut short', PLANTS, '{"leafy":{', 'damaged'],
  ['a list of plants of the wrong shape', PLANTS, '[]', 'damaged'],
])('%s', (_, key, text, reason) => {
  it('is refused', async () => {
    await expect(storedGarden(phoneWith(key, text))).rejects.toMatchObject({
      reason,
    })
  })

  it('is left untouched by a change', async () => {
    const phone = phoneWith(key, text)
    const before = new Map(phone.store.values)

    await expect(launch(phone).deletePlant('fern')).rejects.toThrow()

    expect(phone.store.values).toEqual(before)
  })
})

it('does not take a lost list of plants for an empty garden', async () => {
  const phone = phoneWith(PLANTS, '')
  phone.store.values.delete(PLANTS)

  await expect(storedGarden(phone)).rejects.toMatchObject({ reason: 'damaged' })
})
