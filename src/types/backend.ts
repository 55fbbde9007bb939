import type {
  CourseDocument,
  LessonDocument,
  MethodPhase,
  ModuleDocument,
  PodcastEpisode,
  Prompt,
  SchoolEvent,
} from '../domain/contentDocuments';
import type { Purchase } from '../domain/course';
import type { ServerProgress } from '../domain/lessonProgress';
import type { Unsubscribe } from './device';

export interface AuthUser {
  uid: string;
  email: string;
}

export type SignInResult =
  | 'success'
  | 'wrongCredentials'
  | 'networkFailure'
  | 'tooManyAttempts'
  | 'accountDisabled'
  | 'unknownFailure';

export interface AuthService {
  signIn(email: string, password: string): Promise<SignInResult>;
  signOut(): Promise<void>;
  getCurrentUser(): AuthUser | null;
  /** The first call can take 60 s on a stalled network. */
  subscribe(onUserChange: () => void): Unsubscribe;
  /** Makes Auth notice a revoked session or a disabled account. */
  refreshToken(): Promise<void>;
}

/** Delivers only data confirmed by the server. An error ends the subscription. */
export interface ServerObserver<Data> {
  onData(data: Data): void;
  onError(error: unknown): void;
}

/** Each read comes from the server or rejects. Malformed documents are left out. */
export interface ContentService {
  fetchPurchases(): Promise<Purchase[]>;
  fetchDisplayName(uid: string): Promise<string | undefined>;
  fetchCourse(courseId: string): Promise<CourseDocument | undefined>;
  fetchModules(courseId: string): Promise<ModuleDocument[]>;
  fetchLessons(courseId: string): Promise<LessonDocument[]>;
  fetchLesson(lessonId: string): Promise<LessonDocument | undefined>;
  fetchEvents(runId: string): Promise<SchoolEvent[]>;
  subscribeToEvents(runId: string, observer: ServerObserver<SchoolEvent[]>): Unsubscribe;
  /** Both date keys are inclusive. */
  fetchPrompts(firstDate: string, lastDate: string): Promise<Prompt[]>;
  fetchMethodPhases(): Promise<MethodPhase[]>;
  /** Newest first. */
  fetchPodcastEpisodes(maxCount: number): Promise<PodcastEpisode[]>;
  /** Reconnects at once, where Firestore would wait out a backoff of up to 60 s. */
  resetConnection(): Promise<void>;
}

export interface ProgressWrite extends Omit<ServerProgress, 'updatedAt'> {
  updatedAt: number | 'serverTime';
}

export interface ProgressService {
  /**
   * Writes the result of `buildWrite` in a transaction and returns the stored row.
   * Resolves to `refused` when the security rules reject it.
   */
  updateRow(
    uid: string,
    lessonId: string,
    buildWrite: (serverRow: ServerProgress | undefined) => ProgressWrite
  ): Promise<ServerProgress | 'refused'>;
  /** Delivers every row first, then the changed rows, keyed by lesson id. */
  subscribe(uid: string, observer: ServerObserver<Map<string, ServerProgress>>): Unsubscribe;
}
