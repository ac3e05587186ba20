CREATE TABLE "chain_actions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "chain_actions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"reference_id" uuid NOT NULL,
	"status" text NOT NULL,
	"call" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chain_cursors" (
	"chain_id" bigint PRIMARY KEY NOT NULL,
	"head_number" bigint NOT NULL,
	"head_hash" text NOT NULL,
	"confirmed_number" bigint NOT NULL,
	"confirmed_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chain_events" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"block_number" bigint,
	"log_index" integer NOT NULL,
	"native_change" numeric(78, 0) NOT NULL,
	"event" text NOT NULL,
	"due_block_number" bigint NOT NULL,
	CONSTRAINT "chain_events_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "chain_relays" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "chain_relays_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"action_id" bigint,
	"call" text NOT NULL,
	"signed_transaction" text
);
--> statement-breakpoint
CREATE TABLE "exit_notices" (
	"user_id" uuid NOT NULL,
	"nonce" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "exit_notices_user_id_nonce_expires_at_pk" PRIMARY KEY("user_id","nonce","expires_at")
);
--> statement-breakpoint
CREATE TABLE "findings" (
	"user_id" uuid NOT NULL,
	"symbol" text NOT NULL,
	"chain_quantity" numeric(78, 0) NOT NULL,
	"ledger_quantity" numeric(78, 0) NOT NULL,
	"unsettled_quantity" numeric(78, 0) NOT NULL,
	"found_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "findings_user_id_symbol_pk" PRIMARY KEY("user_id","symbol")
);
--> statement-breakpoint
CREATE TABLE "native_balances" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"quantity" numeric(78, 0) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "settlement_deferrals" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"retry_at" timestamp (3) with time zone NOT NULL,
	"unsettled_cash" numeric(78, 0) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unknown_relays" (
	"user_id" uuid NOT NULL,
	"tx_hash" text NOT NULL,
	CONSTRAINT "unknown_relays_user_id_tx_hash_pk" PRIMARY KEY("user_id","tx_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"address" text NOT NULL,
	"first_public_key" jsonb NOT NULL,
	"encrypted_email" "bytea",
	"country" text,
	"kyc_status" text DEFAULT 'none' NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	"exit_notice_expires_at" timestamp (3) with time zone,
	"open_date" date NOT NULL,
	"open_date_starts_at" timestamp (3) with time zone NOT NULL,
	"open_date_ends_at" timestamp (3) with time zone NOT NULL,
	"accrued_interest" numeric(78, 0) DEFAULT 0 NOT NULL,
	"paid_interest" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "users_address_unique" UNIQUE("address")
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"challenge" text PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"user_handle" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "passkeys_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"credential_id" text,
	"public_key" jsonb NOT NULL,
	"label" text NOT NULL,
	"synced" boolean NOT NULL,
	"status" text NOT NULL,
	"pending_action_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "passkeys_credentialId_unique" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"passkey_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "used_nonces" (
	"user_id" uuid NOT NULL,
	"nonce" text NOT NULL,
	CONSTRAINT "used_nonces_user_id_nonce_pk" PRIMARY KEY("user_id","nonce")
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"sequence" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone NOT NULL,
	"staff_name" text NOT NULL,
	"action" text NOT NULL,
	"user_id" uuid,
	"case_id" uuid
);
--> statement-breakpoint
CREATE TABLE "card_messages" (
	"user_id" uuid NOT NULL,
	"message_id" text NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"type" text NOT NULL,
	"purchase_ref" text NOT NULL,
	"amount" bigint NOT NULL,
	"decline_reason" text,
	CONSTRAINT "card_messages_user_id_message_id_pk" PRIMARY KEY("user_id","message_id")
);
--> statement-breakpoint
CREATE TABLE "card_purchases" (
	"user_id" uuid NOT NULL,
	"purchase_ref" text NOT NULL,
	"merchant" jsonb,
	"conversion" jsonb,
	"authorized" bigint NOT NULL,
	"released" bigint NOT NULL,
	"cleared" bigint NOT NULL,
	"refunded" bigint NOT NULL,
	"authorization_outcome" text,
	"is_finalized" boolean NOT NULL,
	"limit_date" date,
	"held_since" timestamp (3) with time zone,
	"hold_activity_id" uuid,
	"settled_activity_id" uuid,
	"cashback" bigint NOT NULL,
	"cashback_rate_pct" text NOT NULL,
	CONSTRAINT "card_purchases_user_id_purchase_ref_pk" PRIMARY KEY("user_id","purchase_ref")
);
--> statement-breakpoint
CREATE TABLE "card_limit_usage" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"amount" bigint NOT NULL,
	CONSTRAINT "card_limit_usage_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"last4" text NOT NULL,
	"encrypted_details" "bytea" NOT NULL,
	"number_fingerprint" text NOT NULL,
	"terms" jsonb,
	"pending_terms" jsonb,
	"terms_change_failed" boolean DEFAULT false NOT NULL,
	"frozen_by_user" boolean DEFAULT false NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "cards_user_id_unique" UNIQUE("user_id"),
	CONSTRAINT "cards_number_fingerprint_unique" UNIQUE("number_fingerprint")
);
--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "deletion_requests_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"status" text NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"erase_after" timestamp (3) with time zone NOT NULL,
	"legal_hold" boolean DEFAULT false NOT NULL,
	CONSTRAINT "deletion_requests_sequence_unique" UNIQUE("sequence")
);
--> statement-breakpoint
CREATE TABLE "identity_cases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "identity_cases_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"encrypted_details" "bytea" NOT NULL,
	"encrypted_reject_reason" "bytea",
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone,
	CONSTRAINT "identity_cases_sequence_unique" UNIQUE("sequence")
);
--> statement-breakpoint
CREATE TABLE "identity_photos" (
	"user_id" uuid NOT NULL,
	"case_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"encrypted_jpeg" "bytea" NOT NULL,
	CONSTRAINT "identity_photos_user_id_case_id_kind_pk" PRIMARY KEY("user_id","case_id","kind")
);
--> statement-breakpoint
CREATE TABLE "candles" (
	"interval_minutes" smallint NOT NULL,
	"symbol" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"open_source_at" timestamp (3) with time zone NOT NULL,
	"close_source_at" timestamp (3) with time zone NOT NULL,
	"open" numeric(78, 0) NOT NULL,
	"high" numeric(78, 0) NOT NULL,
	"low" numeric(78, 0) NOT NULL,
	"close" numeric(78, 0) NOT NULL,
	CONSTRAINT "candles_interval_minutes_symbol_starts_at_pk" PRIMARY KEY("interval_minutes","symbol","starts_at")
);
--> statement-breakpoint
CREATE TABLE "latest_prices" (
	"symbol" text PRIMARY KEY NOT NULL,
	"price" numeric(78, 0) NOT NULL,
	"source_at" timestamp (3) with time zone NOT NULL,
	"history_revision" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"symbol" text NOT NULL,
	"side" text NOT NULL,
	"price" numeric(78, 0) NOT NULL,
	"quantity" numeric(78, 0) NOT NULL,
	"amount" bigint NOT NULL,
	"fee" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"quote_id" uuid,
	"state" text NOT NULL,
	"cancel_reason" text,
	"tx_hash" text,
	"filled_at" timestamp (3) with time zone,
	CONSTRAINT "orders_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "orders_quote_unique" UNIQUE("user_id","quote_id")
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"symbol" text NOT NULL,
	"side" text NOT NULL,
	"price" numeric(78, 0) NOT NULL,
	"quantity" numeric(78, 0) NOT NULL,
	"amount" bigint NOT NULL,
	"fee" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "quotes_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "withdrawals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"symbol" text NOT NULL,
	"recipient" text NOT NULL,
	"quantity" numeric(78, 0) NOT NULL,
	"value" bigint NOT NULL,
	"fee_quantity" numeric(78, 0) NOT NULL,
	"fee_value" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "activities" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "activities_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"activity_group" text NOT NULL,
	"symbol" text,
	"category" text,
	"has_fee" boolean NOT NULL,
	"item" jsonb NOT NULL,
	CONSTRAINT "activities_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "balance_snapshots" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"quantities" json NOT NULL,
	"asset_inflows" json NOT NULL,
	"added" bigint NOT NULL,
	"withdrawn" bigint NOT NULL,
	"purchases" bigint NOT NULL,
	"refunds" bigint NOT NULL,
	"interest" bigint NOT NULL,
	"cashback" bigint NOT NULL,
	"fees" bigint NOT NULL,
	"largest_purchase" bigint NOT NULL,
	"purchase_count" integer NOT NULL,
	"trade_count" integer NOT NULL,
	CONSTRAINT "balance_snapshots_user_id_date_pk" PRIMARY KEY("user_id","date")
);
--> statement-breakpoint
CREATE TABLE "balances" (
	"user_id" uuid NOT NULL,
	"symbol" text NOT NULL,
	"available" numeric(78, 0) NOT NULL,
	"held" numeric(78, 0) NOT NULL,
	"savings" numeric(78, 0) NOT NULL,
	"unsettled" numeric(78, 0) NOT NULL,
	"unsettled_value" bigint NOT NULL,
	"cost" numeric(78, 0) NOT NULL,
	CONSTRAINT "balances_user_id_symbol_pk" PRIMARY KEY("user_id","symbol"),
	CONSTRAINT "balances_not_negative" CHECK (held >= 0 and savings >= 0 and (available >= 0 or symbol = 'USDC'))
);
--> statement-breakpoint
CREATE TABLE "idempotent_responses" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"response" jsonb NOT NULL,
	CONSTRAINT "idempotent_responses_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "journal" (
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "journal_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"posted_at" timestamp (3) with time zone NOT NULL,
	"reference_id" uuid NOT NULL,
	"symbol" text NOT NULL,
	"from_account" text NOT NULL,
	"to_account" text NOT NULL,
	"quantity" numeric(78, 0) NOT NULL,
	"value" bigint NOT NULL,
	"unit_cost" numeric(78, 0),
	"settles_later" boolean NOT NULL,
	CONSTRAINT "journal_user_id_posted_at_id_pk" PRIMARY KEY("user_id","posted_at","id"),
	CONSTRAINT "journal_moves_a_quantity" CHECK (quantity > 0 and value >= 0 and from_account <> to_account)
);
--> statement-breakpoint
ALTER TABLE "chain_actions" ADD CONSTRAINT "chain_actions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chain_events" ADD CONSTRAINT "chain_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chain_relays" ADD CONSTRAINT "chain_relays_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exit_notices" ADD CONSTRAINT "exit_notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "findings" ADD CONSTRAINT "findings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "native_balances" ADD CONSTRAINT "native_balances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlement_deferrals" ADD CONSTRAINT "settlement_deferrals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unknown_relays" ADD CONSTRAINT "unknown_relays_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_passkey_id_passkeys_id_fk" FOREIGN KEY ("passkey_id") REFERENCES "public"."passkeys"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "used_nonces" ADD CONSTRAINT "used_nonces_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_messages" ADD CONSTRAINT "card_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_purchases" ADD CONSTRAINT "card_purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_limit_usage" ADD CONSTRAINT "card_limit_usage_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identity_cases" ADD CONSTRAINT "identity_cases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identity_photos" ADD CONSTRAINT "identity_photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "withdrawals" ADD CONSTRAINT "withdrawals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "balance_snapshots" ADD CONSTRAINT "balance_snapshots_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "balances" ADD CONSTRAINT "balances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotent_responses" ADD CONSTRAINT "idempotent_responses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal" ADD CONSTRAINT "journal_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "chain_actions_user_id_index" ON "chain_actions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "chain_actions_status_index" ON "chain_actions" USING btree ("status");--> statement-breakpoint
CREATE INDEX "chain_actions_expires_at_index" ON "chain_actions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "chain_relays_user_id_index" ON "chain_relays" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "chain_relays_sequence_index" ON "chain_relays" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "users_open_date_ends_at_index" ON "users" USING btree ("open_date_ends_at");--> statement-breakpoint
CREATE INDEX "passkeys_user_id_index" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_passkey_id_index" ON "sessions" USING btree ("passkey_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "audit_events_user_id_sequence_index" ON "audit_events" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "card_purchases_hold_index" ON "card_purchases" USING btree ("held_since") WHERE held_since is not null;--> statement-breakpoint
CREATE INDEX "deletion_requests_status_erase_after_index" ON "deletion_requests" USING btree ("status","erase_after");--> statement-breakpoint
CREATE INDEX "identity_cases_user_id_sequence_index" ON "identity_cases" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "identity_cases_status_sequence_index" ON "identity_cases" USING btree ("status","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "identity_cases_unrejected_index" ON "identity_cases" USING btree ("user_id") WHERE status <> 'rejected';--> statement-breakpoint
CREATE INDEX "orders_pending_index" ON "orders" USING btree ("user_id","symbol") WHERE state in ('resting', 'executing', 'cancelling');--> statement-breakpoint
CREATE INDEX "orders_resting_index" ON "orders" USING btree ("symbol","created_at") WHERE state = 'resting';--> statement-breakpoint
CREATE INDEX "withdrawals_user_id_created_at_index" ON "withdrawals" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "withdrawals_pending_index" ON "withdrawals" USING btree ("user_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "activities_time_index" ON "activities" USING btree ("user_id","at","sequence");--> statement-breakpoint
CREATE INDEX "activities_group_index" ON "activities" USING btree ("user_id","activity_group","at","sequence");--> statement-breakpoint
CREATE INDEX "activities_symbol_index" ON "activities" USING btree ("user_id","symbol","at","sequence") WHERE symbol is not null;--> statement-breakpoint
CREATE INDEX "activities_category_index" ON "activities" USING btree ("user_id","category","at","sequence") WHERE category is not null;--> statement-breakpoint
CREATE INDEX "activities_fee_index" ON "activities" USING btree ("user_id","at","sequence") WHERE has_fee;--> statement-breakpoint
CREATE INDEX "activities_purchase_index" ON "activities" USING btree ("user_id",(item ->> 'purchaseId'),"at","sequence") WHERE item ->> 'purchaseId' is not null;--> statement-breakpoint
CREATE INDEX "activities_recent_index" ON "activities" USING btree ("user_id","at","sequence") WHERE activity_group <> 'interest';--> statement-breakpoint
CREATE INDEX "balances_unsettled_index" ON "balances" USING btree ("user_id") WHERE unsettled <> 0;