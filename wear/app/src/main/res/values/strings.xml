<resources>
    <string name="app_name">Nearpost</string>
    <string name="detail_pair">%1$s · %2$s</string>

    <string name="tile_label">Next match</string>
    <string name="tile_description">Your next match, and whether you’re ready to record it</string>
    <string name="status_ready">● Ready</string>
    <string name="status_no_match">No match in 24 hours</string>
    <string name="status_not_paired">Phone not paired</string>
    <string name="status_permissions_needed">Permissions needed</string>
    <string name="hint_no_match">Find one on your phone</string>
    <string name="hint_sign_in">Sign in on your phone</string>
    <string name="hint_not_paired">Install Nearpost on your Android phone</string>
    <string name="hint_allow_sensors">Allow heart rate and location</string>
    <string name="hint_allow_heart_rate">Allow heart rate</string>
    <string name="hint_allow_location">Allow precise location</string>
    <string name="today">Today</string>
    <string name="tomorrow">Tomorrow</string>
    <string name="open">Open</string>

    <string name="record">Record</string>
    <string name="free_recording">Free recording</string>
    <string name="recording_as">As %1$s</string>
    <string name="not_signed_in">Not signed in</string>
    <string name="allow_sensors">Allow sensors</string>
    <string name="allow_in_settings">Allow in Settings</string>
    <string name="sensors_purpose">For heart rate, distance and sprints</string>
    <string name="turn_on_location">Turn on location</string>
    <string name="location_purpose">For distance and sprints</string>
    <string name="settings_unavailable">Open Settings from the app list</string>

    <string name="recording">Recording</string>
    <string name="recording_hint">Tap to add a goal or assist</string>
    <string name="segment">Segment %1$d</string>
    <string name="heart_rate">%1$d bpm</string>
    <string name="events_only">Events only</string>
    <string name="events_only_hint">No heart rate or GPS. Check the permissions, and end any other workout.</string>
    <string name="event_limit_hint">This recording is full. End it and start another.</string>
    <string name="goal_button">Goal %1$d</string>
    <string name="assist_button">Assist %1$d</string>
    <string name="goal_at_minute">Goal · %1$d′</string>
    <string name="assist_at_minute">Assist · %1$d′</string>
    <string name="match_minute">%1$d′</string>
    <string name="undo">Undo</string>
    <string name="undo_goal">Undo goal · %1$d′</string>
    <string name="undo_assist">Undo assist · %1$d′</string>
    <string name="start_break">Break</string>
    <string name="on_break">On a break</string>
    <string name="resume">Resume</string>
    <string name="next_segment">Next segment</string>
    <string name="end">End</string>
    <string name="end_title">End the match?</string>
    <string name="end_message">You can’t add to it afterwards.</string>
    <string name="saving">Saving…</string>
    <string name="storage_error">Watch storage full</string>
    <string name="storage_error_hint">Free some space to save this match.</string>
    <string name="retry">Retry</string>

    <string name="saved_records">Saved records</string>
    <string name="record_count">%1$d on this watch</string>
    <string name="pending_count">%1$d waiting for phone</string>
    <string name="no_records">Record a match and it appears here.</string>
    <string name="transferred">Sent to phone</string>
    <string name="transfer_pending">Waiting for phone</string>
    <string name="transfer_pending_hint">It sends by itself when your phone is nearby.</string>
    <string name="time_played">%1$s played</string>
    <string name="send_again">Send again</string>
    <string name="delete">Delete</string>
    <string name="delete_title">Delete from watch?</string>
    <string name="delete_transferred_message">Your phone keeps its copy.</string>
    <string name="delete_pending_message">It hasn’t reached your phone, so it will be lost.</string>
    <plurals name="goals_label">
        <item quantity="one">Goal</item>
        <item quantity="other">Goals</item>
    </plurals>
    <plurals name="assists_label">
        <item quantity="one">Assist</item>
        <item quantity="other">Assists</item>
    </plurals>
    <plurals name="segment_count">
        <item quantity="one">%1$d segment</item>
        <item quantity="other">%1$d segments</item>
    </plurals>
</resources>
