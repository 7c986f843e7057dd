CREATE TABLE "server_values" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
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
ALTER TABLE "wind_readings" ADD CONSTRAINT "wind_readings_station_id_wind_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."wind_stations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "wind_readings_observed_at" ON "wind_readings" USING btree ("observed_at");