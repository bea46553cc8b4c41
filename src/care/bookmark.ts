import { addDays, type Day, later } from './day'
import { firstPlace, type Place, replay } from './replay'
import {
  eventsOf,
  type PlantRecord,
  type PlantStory,
  type StoryEvent,
} from './story'

/** Further back than a check-in can be dated, so few changes reach behind it. */
const BOOKMARK_DAYS_BACK = 15

interface Bookmark extends Place {
  /** Every event up to and including its day. */
  read: StoryEvent[]
}

// A plant's start is the one part of its story that no change replaces.
const bookmarks = new WeakMap<PlantRecord['start'], Bookmark>()

const isSameList = (a: StoryEvent[], b: StoryEvent[]) =>
  a.length === b.length && a.every((event, index) => event === b[index])

/**
 * Where a plant stands today. The result is that of a whole replay, but years
 * that have not changed since the last call are not read again.
 */
export function stateOn(story: PlantStory, today: Day) {
  const { start } = story.record
  const events = eventsOf(story)
  const upTo = (day: Day) =>
    events.slice(0, events.findLastIndex(({ localDay }) => localDay <= day) + 1)

  let bookmark = bookmarks.get(start)
  if (
    !bookmark ||
    bookmark.day > today ||
    !isSameList(bookmark.read, upTo(bookmark.day))
  ) {
    const day = later(start.addedOn, addDays(today, -BOOKMARK_DAYS_BACK))
    bookmark = { ...replay(firstPlace(story), events, day), read: upTo(day) }
    bookmarks.set(start, bookmark)
  }
  return replay(bookmark, events.slice(bookmark.read.length), today).state
}
