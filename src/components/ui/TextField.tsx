import { TextInput, type TextInputProps } from 'react-native'
import { fontFamily } from '@/theme/fonts'
import { useColors } from '@/theme/useColors'
import { Field } from './Field'

interface Props extends TextInputProps {
  label: string
  error: string | null
}

export function TextField({ label, error, ...props }: Props) {
  const colors = useColors()
  return (
    <Field label={label} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={2}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={`rounded-row border bg-card px-5 py-4 text-ink ${error ? 'border-danger' : 'border-outline'} ${props.multiline ? 'min-h-24' : 'min-h-14'}`}
        style={{ fontFamily: fontFamily.regular, fontSize: 16 }}
        {...props}
      />
    </Field>
  )
}
