CREATE TYPE "public"."report_reason" AS ENUM('closed', 'wrongLocation', 'noSmoking', 'inappropriate', 'duplicate', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_state" AS ENUM('open', 'resolved', 'dismissed');--> statement-breakpoint
CREATE TYPE "public"."hide_cause" AS ENUM('reports', 'moderator');--> statement-breakpoint
CREATE TYPE "public"."spot_condition" AS ENUM('free', 'purchaseRequired', 'unknown');--> statement-breakpoint
CREATE TYPE "public"."spot_status" AS ENUM('verified', 'needsCheck', 'warning');--> statement-breakpoint
CREATE TYPE "public"."spot_tag" AS ENUM('indoor', 'outdoor', 'roofed', 'bench', 'heated', 'cigarette');--> statement-breakpoint
CREATE TYPE "public"."spot_type" AS ENUM('public', 'shop');--> statement-breakpoint
CREATE TYPE "public"."suggestion_state" AS ENUM('open', 'applied', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."vote_value" AS ENUM('usable', 'notUsable');--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"mailbox" text NOT NULL,
	"sent_to" text NOT NULL,
	"code_hash" text NOT NULL,
	"network_hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"mailbox" text NOT NULL,
	"display_name" text NOT NULL,
	"has_chosen_name" boolean NOT NULL,
	"is_moderator" boolean NOT NULL,
	"is_suspended" boolean NOT NULL,
	"analytics_consent" boolean NOT NULL,
	"age_notice_accepted" boolean NOT NULL,
	"sessions_count" integer NOT NULL,
	"review_prompted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_mailbox_unique" UNIQUE("mailbox"),
	CONSTRAINT "users_display_name_length" CHECK (char_length("users"."display_name") between 1 and 30)
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "comments_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"spot_id" uuid NOT NULL,
	"user_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"text" text NOT NULL,
	"hidden" boolean NOT NULL,
	CONSTRAINT "comments_text_length" CHECK (char_length("comments"."text") between 1 and 500)
);
--> statement-breakpoint
CREATE TABLE "contributions" (
	"serial" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "contributions_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"retry_key" text,
	"outcome" json NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"name" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"last_ran_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "events" (
	"serial" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "events_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"spot_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "favourites_user_id_spot_id_pk" PRIMARY KEY("user_id","spot_id")
);
--> statement-breakpoint
CREATE TABLE "imported_rows" (
	"key" text NOT NULL,
	"source" text NOT NULL,
	"spot_id" uuid NOT NULL,
	CONSTRAINT "imported_rows_key_source_pk" PRIMARY KEY("key","source")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "reports_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"spot_id" uuid NOT NULL,
	"user_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"comment_id" uuid,
	"reason" "report_reason" NOT NULL,
	"note" text NOT NULL,
	"state" "report_state" NOT NULL,
	CONSTRAINT "reports_note_length" CHECK (char_length("reports"."note") between 0 and 300)
);
--> statement-breakpoint
CREATE TABLE "spots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "spots_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"type" "spot_type" NOT NULL,
	"condition" "spot_condition" NOT NULL,
	"tags" "spot_tag"[] NOT NULL,
	"geohash" text NOT NULL,
	"search_text" text NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"hours_text" text NOT NULL,
	"entrance_note" text NOT NULL,
	"condition_note" text NOT NULL,
	"status" "spot_status" NOT NULL,
	"recent_votes" integer NOT NULL,
	"recent_usable_votes" integer NOT NULL,
	"recent_usable_ratio" double precision NOT NULL,
	"last_usable_at" timestamp (3) with time zone,
	"not_usable_streak" integer NOT NULL,
	"recount_at" timestamp (3) with time zone,
	"hidden_by" "hide_cause",
	"source" text,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"listing" text NOT NULL,
	CONSTRAINT "spots_name_length" CHECK (char_length("spots"."name") between 1 and 60),
	CONSTRAINT "spots_text_lengths" CHECK (char_length("spots"."address") between 0 and 200 and char_length("spots"."hours_text") between 0 and 200 and char_length("spots"."entrance_note") between 0 and 300 and char_length("spots"."condition_note") between 0 and 200),
	CONSTRAINT "spots_on_earth" CHECK (abs("spots"."lat") <= 90 and abs("spots"."lng") <= 180),
	CONSTRAINT "spots_indoor_or_outdoor" CHECK (not "spots"."tags" @> '{indoor,outdoor}'),
	CONSTRAINT "spots_counts_agree" CHECK ("spots"."recent_usable_votes" between 0 and "spots"."recent_votes" and "spots"."recent_usable_ratio" between 0 and 1)
);
--> statement-breakpoint
CREATE TABLE "suggestions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"serial" bigint GENERATED ALWAYS AS IDENTITY (sequence name "suggestions_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"spot_id" uuid NOT NULL,
	"user_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"changes" jsonb NOT NULL,
	"note" text NOT NULL,
	"state" "suggestion_state" NOT NULL,
	"resolved_by" uuid,
	CONSTRAINT "suggestions_note_length" CHECK (char_length("suggestions"."note") between 0 and 300)
);
--> statement-breakpoint
CREATE TABLE "votes" (
	"spot_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"value" "vote_value" NOT NULL,
	"cast_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "votes_spot_id_user_id_pk" PRIMARY KEY("spot_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contributions" ADD CONSTRAINT "contributions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_rows" ADD CONSTRAINT "imported_rows_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spots" ADD CONSTRAINT "spots_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suggestions" ADD CONSTRAINT "suggestions_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suggestions" ADD CONSTRAINT "suggestions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suggestions" ADD CONSTRAINT "suggestions_resolved_by_users_id_fk" FOREIGN KEY ("resolved_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_mailbox" ON "sign_in_codes" USING btree ("mailbox");--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_network" ON "sign_in_codes" USING btree ("network_hash");--> statement-breakpoint
CREATE INDEX "comments_by_spot" ON "comments" USING btree ("spot_id","serial");--> statement-breakpoint
CREATE INDEX "comments_by_user" ON "comments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "contributions_by_user" ON "contributions" USING btree ("user_id","kind","created_at");--> statement-breakpoint
CREATE INDEX "events_by_arrival" ON "events" USING btree ("received_at");--> statement-breakpoint
CREATE INDEX "favourites_by_spot" ON "favourites" USING btree ("spot_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_one_open" ON "reports" USING btree ("spot_id","user_id","reason",coalesce("comment_id", "spot_id")) WHERE "reports"."state" = 'open';--> statement-breakpoint
CREATE INDEX "reports_by_state" ON "reports" USING btree ("state","serial");--> statement-breakpoint
CREATE INDEX "reports_by_user" ON "reports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reports_by_comment" ON "reports" USING btree ("comment_id");--> statement-breakpoint
CREATE INDEX "spots_by_geohash" ON "spots" USING btree ("geohash" text_pattern_ops,"lat","lng",('indoor' = any("tags")),('outdoor' = any("tags")),('roofed' = any("tags")),('bench' = any("tags")),('heated' = any("tags")),('cigarette' = any("tags")),("type" = 'public'),("type" = 'shop'),("condition" = 'free'),("condition" = 'purchaseRequired'),("condition" = 'unknown')) WHERE "spots"."hidden_by" is null;--> statement-breakpoint
CREATE INDEX "spots_by_character" ON "spots" USING gin (string_to_array("search_text", null));--> statement-breakpoint
CREATE INDEX "spots_by_recount_time" ON "spots" USING btree ("recount_at") WHERE "spots"."recount_at" is not null;--> statement-breakpoint
CREATE INDEX "spots_by_creator" ON "spots" USING btree ("created_by") WHERE "spots"."created_by" is not null;--> statement-breakpoint
CREATE INDEX "spots_hidden" ON "spots" USING btree ("serial") WHERE "spots"."hidden_by" is not null;--> statement-breakpoint
CREATE INDEX "suggestions_by_state" ON "suggestions" USING btree ("state","serial");--> statement-breakpoint
CREATE INDEX "suggestions_by_user" ON "suggestions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "suggestions_by_moderator" ON "suggestions" USING btree ("resolved_by");--> statement-breakpoint
CREATE INDEX "votes_by_user" ON "votes" USING btree ("user_id");