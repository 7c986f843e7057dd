CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"reset_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"token_version" integer DEFAULT 1 NOT NULL,
	"display_name" text NOT NULL,
	"units" jsonb NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"live_default" text DEFAULT 'off' NOT NULL,
	"private_token" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_private_token_unique" UNIQUE("private_token")
);
--> statement-breakpoint
CREATE TABLE "competition_tasks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"competition_id" uuid NOT NULL,
	"task" json NOT NULL,
	"published_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "competitions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"code" text NOT NULL,
	"rules" json NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"last_message_id" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "competitions_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "competition_members" (
	"competition_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"organiser" boolean DEFAULT false NOT NULL,
	CONSTRAINT "competition_members_competition_id_user_id_pk" PRIMARY KEY("competition_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "competition_messages" (
	"competition_id" uuid NOT NULL,
	"id" integer NOT NULL,
	"author_id" uuid NOT NULL,
	"draft_id" uuid NOT NULL,
	"draft" json NOT NULL,
	"by_organiser" boolean NOT NULL,
	"for_organisers" boolean NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	CONSTRAINT "competition_messages_competition_id_id_pk" PRIMARY KEY("competition_id","id"),
	CONSTRAINT "competition_messages_once" UNIQUE("author_id","competition_id","draft_id")
);
--> statement-breakpoint
CREATE TABLE "competition_trackless_pilots" (
	"task_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "competition_trackless_pilots_task_id_user_id_pk" PRIMARY KEY("task_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "flight_files" (
	"flight_id" uuid PRIMARY KEY NOT NULL,
	"igc_gzip" "bytea" NOT NULL,
	"inputs" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "flights" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"privacy" text NOT NULL,
	"guide" boolean NOT NULL,
	"origin" text NOT NULL,
	"kind" text NOT NULL,
	"task_id" uuid,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone NOT NULL,
	"stats" jsonb NOT NULL,
	"xc_kind" text,
	"xc_distance_km" double precision,
	"xc_points" double precision,
	"igc_sha256" text NOT NULL,
	"uploaded_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "flights_file_once" UNIQUE("user_id","igc_sha256")
);
--> statement-breakpoint
CREATE TABLE "guide_routes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"task" json NOT NULL,
	"published_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "live_media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"flight_id" uuid NOT NULL,
	"content_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"complete" boolean DEFAULT false NOT NULL,
	"sha256" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "live_media_chunks" (
	"media_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "live_media_chunks_media_id_position_pk" PRIMARY KEY("media_id","position")
);
--> statement-breakpoint
CREATE TABLE "live_points" (
	"flight_id" uuid NOT NULL,
	"t_ms" bigint NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"alt" double precision,
	"seq" integer NOT NULL,
	"media_url" text,
	CONSTRAINT "live_points_flight_id_seq_pk" PRIMARY KEY("flight_id","seq")
);
--> statement-breakpoint
CREATE TABLE "live_sessions" (
	"flight_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"visibility" text NOT NULL,
	"public_token" text NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"opened_at" timestamp with time zone NOT NULL,
	"ended" boolean DEFAULT false NOT NULL,
	CONSTRAINT "live_sessions_public_token_unique" UNIQUE("public_token")
);
--> statement-breakpoint
CREATE TABLE "mirror_tracks" (
	"flight_id" uuid PRIMARY KEY NOT NULL,
	"state" text DEFAULT 'new' NOT NULL,
	"sid" bigint,
	"next_pid" integer DEFAULT 1 NOT NULL,
	"sent_seq" integer DEFAULT 0 NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"busy_until" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "server_values" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "flight_thermals" (
	"flight_id" uuid PRIMARY KEY NOT NULL,
	"cells" text[] NOT NULL,
	"positions" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wind_feeds" (
	"id" text PRIMARY KEY NOT NULL,
	"poller" text,
	"lease_until" timestamp with time zone,
	"held_until" timestamp with time zone,
	"revision" integer DEFAULT 0 NOT NULL,
	"last_success_at" timestamp with time zone,
	"newest_observed_at" timestamp with time zone,
	"fault" text,
	"last_error_at" timestamp with time zone,
	"last_error" text
);
--> statement-breakpoint
CREATE TABLE "wind_readings" (
	"station_id" text NOT NULL,
	"observed_at" timestamp with time zone NOT NULL,
	"speed_kmh" double precision NOT NULL,
	"gust_kmh" double precision,
	"dir_deg" smallint,
	"interval_min" smallint NOT NULL,
	"gust_window_min" smallint NOT NULL,
	CONSTRAINT "wind_readings_station_id_observed_at_pk" PRIMARY KEY("station_id","observed_at")
);
--> statement-breakpoint
CREATE TABLE "wind_stations" (
	"id" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"height_m" integer,
	"tower" boolean NOT NULL
);
--> statement-breakpoint
ALTER TABLE "competition_tasks" ADD CONSTRAINT "competition_tasks_competition_id_competitions_id_fk" FOREIGN KEY ("competition_id") REFERENCES "public"."competitions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "competition_members" ADD CONSTRAINT "competition_members_competition_id_competitions_id_fk" FOREIGN KEY ("competition_id") REFERENCES "public"."competitions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "competition_members" ADD CONSTRAINT "competition_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "competition_messages" ADD CONSTRAINT "competition_messages_competition_id_competitions_id_fk" FOREIGN KEY ("competition_id") REFERENCES "public"."competitions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "competition_messages" ADD CONSTRAINT "competition_messages_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "competition_trackless_pilots" ADD CONSTRAINT "competition_trackless_pilots_task_id_competition_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."competition_tasks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "competition_trackless_pilots" ADD CONSTRAINT "competition_trackless_pilots_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flight_files" ADD CONSTRAINT "flight_files_flight_id_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."flights"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flights" ADD CONSTRAINT "flights_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guide_routes" ADD CONSTRAINT "guide_routes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_media" ADD CONSTRAINT "live_media_flight_id_live_sessions_flight_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."live_sessions"("flight_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_media_chunks" ADD CONSTRAINT "live_media_chunks_media_id_live_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."live_media"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_points" ADD CONSTRAINT "live_points_flight_id_live_sessions_flight_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."live_sessions"("flight_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_sessions" ADD CONSTRAINT "live_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mirror_tracks" ADD CONSTRAINT "mirror_tracks_flight_id_live_sessions_flight_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."live_sessions"("flight_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flight_thermals" ADD CONSTRAINT "flight_thermals_flight_id_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."flights"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wind_readings" ADD CONSTRAINT "wind_readings_station_id_wind_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."wind_stations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "competition_tasks_competition" ON "competition_tasks" USING btree ("competition_id");--> statement-breakpoint
CREATE INDEX "competition_members_user" ON "competition_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "flights_user" ON "flights" USING btree ("user_id","started_at");--> statement-breakpoint
CREATE INDEX "guide_routes_user" ON "guide_routes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "guide_routes_newest" ON "guide_routes" USING btree ("published_at");--> statement-breakpoint
CREATE INDEX "live_media_flight" ON "live_media" USING btree ("flight_id");--> statement-breakpoint
CREATE INDEX "live_sessions_user" ON "live_sessions" USING btree ("user_id","started_at");--> statement-breakpoint
CREATE INDEX "live_sessions_started_at" ON "live_sessions" USING btree ("started_at");--> statement-breakpoint
CREATE INDEX "flight_thermals_cells" ON "flight_thermals" USING gin ("cells");--> statement-breakpoint
CREATE INDEX "wind_readings_observed_at" ON "wind_readings" USING btree ("observed_at");