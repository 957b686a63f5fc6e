services:
  finds:
    build: .
    restart: unless-stopped
    # Settings such as PUBLIC_URL and SMTP_URL: see docs/server.md.
    env_file:
      - path: .env
        required: false
    # For a reverse proxy on this machine to reach.
    ports:
      - 127.0.0.1:8080:8080
    volumes:
      - data:/data
    # The server gives open requests 25 seconds.
    stop_grace_period: 30s

volumes:
  data:
