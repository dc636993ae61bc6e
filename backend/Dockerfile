FROM python:3.11-slim

WORKDIR /srv/topcard
COPY pyproject.toml requirements.lock ./
# The lock file pins the versions; pyproject.toml selects the packages without the dev group.
RUN python -c "import tomllib; print(*tomllib.load(open('pyproject.toml', 'rb'))['project']['dependencies'], sep='\n')" > requirements.txt \
    && pip install --no-cache-dir --requirement requirements.txt --constraint requirements.lock

COPY alembic.ini ./
COPY migrations migrations
COPY topcard topcard

RUN useradd --system topcard
USER topcard
ENV HOST=0.0.0.0 PORT=8000
EXPOSE 8000
CMD ["python", "-m", "topcard.main"]
