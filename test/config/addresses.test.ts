import { introspect } from './introspect'

function addressesWith(variables) {
  const { visionUrl, weatherUrl } = introspect(variables).extra
  return { visionUrl, weatherUrl }
}

it('has no address for a variable that is unset or blank', () => {
  expect(addressesWith({ SLOWLEAF_WEATHER_URL: ' ' })).toEqual({})
})

it('takes both addresses from the environment', () => {
  const addresses = addressesWith({
    SLOWLEAF_VISION_URL: 'https://vision.example/identify?model=small',
    SLOWLEAF_WEATHER_URL: 'http://localhost:8080/v1/forecast',
  })

  expect(addresses).toEqual({
    visionUrl: 'https://vision.example/identify?model=small',
    weatherUrl: 'http://localhost:8080/v1/forecast',
  })
})

it.each([
  ['SLOWLEAF_VISION_URL', 'vision.example/identify'],
  ['SLOWLEAF_WEATHER_URL', 'http://weather.example'],
])('fails the build when %s is %p', (variable, value) => {
  expect(() => introspect({ [variable]: value })).toThrow(
    `${variable} must be a full https:// address`,
  )
})
