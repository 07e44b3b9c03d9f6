export { CustomReminderScreen as default } from '@/features/editor/custom-reminder-screen';
