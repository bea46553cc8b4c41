import { t } from '@/i18n'

describe.each([
  '$t(common:back)',
  '$&',
  '{{count}}',
  '{{line}}',
  '<Tom & Jo’s>',
])('the nickname %s', (nickname) => {
  it('stays text in a reminder', () => {
    expect(t('tasks:reminder', { nickname })).toBe(
      `Time to check ${nickname} — feel the soil before watering.`,
    )
  })

  it('stays text beside another slot', () => {
    expect(t('plant:says', { nickname, line: 'Hello' })).toBe(
      `${nickname} says: Hello`,
    )
  })
})
