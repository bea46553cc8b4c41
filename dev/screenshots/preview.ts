import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import {
  createReadStream,
  existsSync,
  mkdtempSync,
  rmSync,
  statSync,
} from 'node:fs'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { type Browser, chromium } from 'playwright-core'

export interface Preview {
  /** Has no trailing slash. */
  url: string
  browser: Browser
  close(): Promise<void>
}

const REPO = path.join(__dirname, '../..')
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome']
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
}

/** Builds the dev app for the browser, serves it and starts Chromium. */
export async function openPreview(): Promise<Preview> {
  const browser = await launchChromium()
  const site = mkdtempSync(path.join(tmpdir(), 'slowleaf-preview-'))
  const server = serve(site)
  const close = async () => {
    await browser.close()
    server.close()
    rmSync(site, { recursive: true, force: true })
  }

  try {
    exportSite(site)
    await once(server.listen(0, '127.0.0.1'), 'listening')
  } catch (error) {
    await close()
    throw error
  }
  const { port } = server.address() as AddressInfo
  return { url: `http://127.0.0.1:${port}`, browser, close }
}

export function launchChromium() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM || findChromium(),
    args: ['--disable-background-networking', '--font-render-hinting=none'],
  })
}

function findChromium() {
  const found = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => CHROMIUM_NAMES.map((name) => path.join(folder, name)))
    .find((file) => existsSync(file))
  if (!found) {
    throw new Error('Put Chromium on PATH, or set CHROMIUM to its program.')
  }
  return found
}

function exportSite(site: string) {
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', site, 'dev'],
    { cwd: REPO, stdio: 'inherit' },
  )
}

/** Paths that name no file are the app's routes, so they get its page. */
function serve(site: string) {
  return createServer((request, response) => {
    const [pathname = '/'] = (request.url ?? '/').split('?')
    const asked = path.join(site, path.posix.resolve('/', pathname))
    const file = statSync(asked, { throwIfNoEntry: false })?.isFile()
      ? asked
      : path.join(site, 'index.html')
    response.setHeader(
      'Content-Type',
      CONTENT_TYPES[path.extname(file)] ?? 'application/octet-stream',
    )
    createReadStream(file).pipe(response)
  })
}
