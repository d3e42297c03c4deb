export { focusModule } from './module';
export { getFocusStreak } from './summary';
export { coachMessages, focusSessions, habits } from './tables';
