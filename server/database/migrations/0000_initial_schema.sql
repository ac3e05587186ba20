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
	"user_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"cose_public_key" "bytea" NOT NULL,
	"public_key" jsonb NOT NULL,
	"label" text NOT NULL,
	"synced" boolean NOT NULL,
	"status" text NOT NULL,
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
	"quantities" jsonb NOT NULL,
	"asset_inflows" jsonb NOT NULL,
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
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_passkey_id_passkeys_id_fk" FOREIGN KEY ("passkey_id") REFERENCES "public"."passkeys"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "used_nonces" ADD CONSTRAINT "used_nonces_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "balance_snapshots" ADD CONSTRAINT "balance_snapshots_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "balances" ADD CONSTRAINT "balances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotent_responses" ADD CONSTRAINT "idempotent_responses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal" ADD CONSTRAINT "journal_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_open_date_ends_at_index" ON "users" USING btree ("open_date_ends_at");--> statement-breakpoint
CREATE INDEX "passkeys_user_id_index" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_passkey_id_index" ON "sessions" USING btree ("passkey_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "activities_time_index" ON "activities" USING btree ("user_id","at","sequence");--> statement-breakpoint
CREATE INDEX "activities_group_index" ON "activities" USING btree ("user_id","activity_group","at","sequence");--> statement-breakpoint
CREATE INDEX "activities_symbol_index" ON "activities" USING btree ("user_id","symbol","at","sequence") WHERE symbol is not null;--> statement-breakpoint
CREATE INDEX "activities_fee_index" ON "activities" USING btree ("user_id","at","sequence") WHERE has_fee;--> statement-breakpoint
CREATE INDEX "activities_recent_index" ON "activities" USING btree ("user_id","at","sequence") WHERE activity_group <> 'interest';--> statement-breakpoint
CREATE INDEX "balances_unsettled_index" ON "balances" USING btree ("user_id") WHERE unsettled <> 0;