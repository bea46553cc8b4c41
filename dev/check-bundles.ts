import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { readFileSync, statSync } from 'node:fs'

const MOST_BYTES = 8_000_000
/** Three weights of Space Grotesk, and the icons. */
const FONT_COUNT = 4

interface Metadata {
  fileMetadata: Record<string, { bundle: string; assets: { ext: string }[] }>
}

const readJson = (file: string) =>
  JSON.parse(readFileSync(`dist/${file}`, 'utf8'))

execFileSync('npx', ['expo', 'export', '--source-maps'], { stdio: 'inherit' })

const { fileMetadata }: Metadata = readJson('metadata.json')
assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios'])

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { size } = statSync(`dist/${bundle}`)
  const fonts = assets.filter(({ ext }) => ext === 'ttf' || ext === 'otf')
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${fonts.length} fonts`,
  )

  const sources: string[] = readJson(`${bundle}.map`).sources
  const under = (folder: string) =>
    sources.filter((source) => source.startsWith(`/${folder}/`))
  assert.notDeepEqual(under('src'), [], 'The source map names no app source')
  assert.deepEqual([...under('dev'), ...under('test')], [])
  assert.ok(size < MOST_BYTES, `The ${platform} bundle is over 8 MB`)
  assert.equal(fonts.length, FONT_COUNT, `${platform} ships an unused font`)
}
