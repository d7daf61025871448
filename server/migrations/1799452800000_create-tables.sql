-- Up Migration

CREATE TABLE wake_registrations (
  address text PRIMARY KEY,
  mode text NOT NULL CHECK (mode IN ('background', 'instant')),
  apns_device_token text,
  next_wake_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE INDEX ON wake_registrations (next_wake_at) WHERE apns_device_token IS NOT NULL;
CREATE INDEX ON wake_registrations (apns_device_token);
CREATE INDEX ON wake_registrations (expires_at);

CREATE TABLE cached_values (
  key text PRIMARY KEY,
  value jsonb NOT NULL,
  fetched_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE INDEX ON cached_values (expires_at);

-- Down Migration

DROP TABLE cached_values;
DROP TABLE wake_registrations;
