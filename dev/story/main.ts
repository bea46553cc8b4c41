import { readFile } from 'node:fs/promises'
import { play } from './play'
import { parseStories } from './story-file'

async function main(file?: string) {
  if (!file) throw new Error('Usage: npm run -s story -- FILE')
  // TextDecoder drops the byte order mark that some editors write.
  const stories = parseStories(new TextDecoder().decode(await readFile(file)))
  const reports = []
  for (const story of stories) reports.push(await play(story, console.error))
  console.log(JSON.stringify(reports))
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
