import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import type { SpeciesId, Stage } from '@/care/vocabulary'
import { Vignette } from '@/scene/Vignette'
import { Text } from './ui/Text'

interface Props {
  speciesId: SpeciesId
  stage: Stage
  isDaylight?: boolean
  size?: number
  title: string
  body: string
  /** The one thing to do next. */
  children?: ReactNode
}

/** A drawing, a title and a sentence, for where there is nothing to list. */
export function EmptyScene({
  isDaylight = true,
  size = 240,
  title,
  body,
  children,
  ...plant
}: Props) {
  return (
    <View className="items-center gap-2 px-4 py-4">
      <Vignette {...plant} isDaylight={isDaylight} size={size} />
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {body}
      </Text>
      {children && <View className="gap-2 pt-4">{children}</View>}
    </View>
  )
}

export function EmptyPage(props: Props) {
  return (
    <ScrollView
      className="bg-page"
      contentContainerClassName="grow justify-center px-5 py-16"
    >
      <EmptyScene {...props} />
    </ScrollView>
  )
}
