import { phoneServices } from '@/services/phone'
import { start } from '@/start'

start(phoneServices())
