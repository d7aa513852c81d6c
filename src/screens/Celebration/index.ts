export * from './Celebration';
export type {CelebrationParams} from './useCelebration';
