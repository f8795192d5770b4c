-- Up Migration
CREATE TABLE social_identities (
  issuer text NOT NULL,
  subject text NOT NULL,
  user_id uuid NOT NULL UNIQUE REFERENCES users,
  PRIMARY KEY (issuer, subject)
);

-- A sign-in that waits for the provider's callback, which any server process can receive.
CREATE TABLE social_authorizations (
  state text PRIMARY KEY,
  nonce text NOT NULL,
  -- The PKCE verifier between the server and the provider.
  code_verifier text NOT NULL,
  app_redirect_uri text NOT NULL,
  -- The PKCE challenge between the app and the server.
  app_code_challenge text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- A verified identity that waits for the app to present the code and its PKCE verifier.
CREATE TABLE social_grants (
  code_hash text PRIMARY KEY,
  app_code_challenge text NOT NULL,
  issuer text NOT NULL,
  subject text NOT NULL,
  email text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Every requested address has a row, registered or not, so that the limits do not reveal an account.
CREATE TABLE password_resets (
  email_digest text PRIMARY KEY,
  code_digest text NOT NULL,
  code_expires_at timestamptz NOT NULL,
  -- Both counts cover every code requested before window_ends_at.
  request_count integer NOT NULL DEFAULT 1,
  attempt_count integer NOT NULL DEFAULT 0,
  window_ends_at timestamptz NOT NULL
);
