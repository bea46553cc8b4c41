import { Text } from '@/components/ui/Text'

export function StepTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="title" className="-mb-2 px-1">
      {children}
    </Text>
  )
}
