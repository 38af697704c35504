import type { AccountRepository } from './account/account-repository';
import type { SignInCodeRepository } from './account/sign-in-code-repository';
import type { ExpressionRepositories } from './expressions/expression-module';
import type { Mailer } from './mail/mailer';
import type { RateLimitRepository } from './rate-limits/rate-limit-repository';
import type { SupportRepository } from './support/support-repository';
import type { ThemeRepositories } from './themes/theme-module';

export interface Repositories extends ThemeRepositories, ExpressionRepositories {
  /** Rejects when the storage is unreachable. */
  checkConnection(): Promise<void>;
  accounts: AccountRepository;
  signInCodes: SignInCodeRepository;
  rateLimits: RateLimitRepository;
  support: SupportRepository;
}

export interface AppSettings {
  /** Address at which clients reach the API, without a trailing slash. */
  publicUrl: string;
  /** Normalized email addresses. */
  moderatorEmails: readonly string[];
  /** Addresses or CIDR ranges whose `X-Forwarded-For` header is believed. */
  trustedProxies: readonly string[];
  /** Scales every per-client rate limit, for deployments where many users share an address. */
  clientRateLimitMultiplier: number;
  /** The signed apps that may open theme links directly. */
  appLinks?: {
    applicationId: string;
    androidCertificateFingerprints: readonly string[];
    appleTeamId?: string;
  };
}

/** What an entry point hands to the app. */
export interface AppDependencies {
  repositories: Repositories;
  mailer: Mailer;
  settings: AppSettings;
  getCurrentTime: () => Date;
}
