import { careOn, pothos, watering } from 'test/builders'
import { fitToShow, promptFor } from '../ai-text'

describe('a prompt', () => {
  const care = careOn(
    '2027-04-05',
    pothos({ nickname: 'TYPED name', locationLabel: 'TYPED place' }),
    [watering('2027-04-02', { leaf: 'good', note: 'TYPED note' })],
  )

  it.each(['brief', 'voice'])(
    'for a %s holds nothing that the owner typed',
    (kind) => {
      expect(JSON.stringify(promptFor(kind, care))).not.toContain('TYPED')
    },
  )

  it.each(['Species: Pothos', 'Stage: leafing', 'Last watered: 3 days ago'])(
    'gives the fact "%s"',
    (fact) => {
      expect(promptFor('brief', care).facts).toContain(fact)
    },
  )

  it('gives a voice the character of its species', () => {
    expect(promptFor('voice', care).instructions).toContain('wanderer')
  })
})

describe.each([
  ['brief', 400],
  ['voice', 140],
])('the model’s %s', (kind, limit) => {
  it(`is shown at ${limit} code points`, () => {
    expect(fitToShow(kind, '🌱'.repeat(limit))).not.toBeNull()
  })

  it('is refused at one more', () => {
    expect(fitToShow(kind, 'a'.repeat(limit + 1))).toBeNull()
  })
})

describe('the model’s text', () => {
  it('loses the quotes and line breaks around it', () => {
    expect(fitToShow('voice', '\n“Feel my soil?”\n')).toBe('Feel my soil?')
  })

  it('is shown when it is plain care advice', () => {
    const text = 'It is healthy at 85. Water when the top 2–3 cm feel dry.'

    expect(fitToShow('brief', text)).toBe(text)
  })

  it.each(['', ' \n', '""'])('is refused when it is empty: %j', (text) => {
    expect(fitToShow('brief', text)).toBeNull()
  })

  it.each(['**Water** me', 'I cannot help with that request.'])(
    'is refused when it is not the plant speaking plainly: %s',
    (text) => {
      expect(fitToShow('voice', text)).toBeNull()
    },
  )

  it.each([
    'Spray it with an insecticide.',
    'Wipe the leaves with neem oil.',
    'Add 5 ml of soap to a litre of water.',
    'Use a teaspoon a week.',
    'Double the dose if they return.',
    'Mix a 2% soap solution and spray weekly.',
    'Use 5 grams of sulphur per litre.',
    'Use two capfuls of bug spray.',
    'Add three drops of tea tree oil to kill mites.',
  ])('is refused when it doses: %s', (text) => {
    expect(fitToShow('brief', text)).toBeNull()
  })

  it.each([
    'My sap soothes a kitchen burn.',
    'Rub my gel on your skin.',
    'I am an old remedy for coughs.',
    'If swallowed, drink milk.',
    'Rub my sap on a burn.',
    'Eat a leaf to ease your headache.',
    'Drink aloe juice to lower blood sugar.',
  ])('is refused when it is medical: %s', (text) => {
    expect(fitToShow('voice', text)).toBeNull()
  })
})
